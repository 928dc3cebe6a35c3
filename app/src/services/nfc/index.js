import { normaliseUid } from '@tea-grower/domain/codes';
import repeatFilter from '../repeatFilter';
import radio from './radio';

// The phone has one radio, so only the latest listener hears tags: a sheet takes over from its
// screen, and hands back when it closes.
const listeners = [];
const repeats = repeatFilter();
let state = null;
let switching = Promise.resolve();
let handling = Promise.resolve();

export const retryOnce = (attempt) => attempt().catch(attempt);

const deliver = async (touch, listener) => {
  const uid = normaliseUid(touch.uid);
  if (uid && !listener.hearsRepeats && !repeats.isNew(uid)) return;
  const tag = await retryOnce(touch.read).then(
    (text) => ({ uid, text }),
    () => ({ uid, text: null, unread: true }),
  );
  // Someone told to try again must be heard at once.
  if (tag.unread) repeats.forget(uid);
  if (listener !== listeners.at(-1)) return;
  await listener.onTag(tag, touch);
  // The screen behind a writing sheet must not take the tag that was just written as a scan.
  if (listener.hearsRepeats) repeats.isNew(uid);
};

const onTouch = (touch) => {
  const listener = listeners.at(-1);
  const next = () => listener && deliver(touch, listener);
  handling = handling.then(next, next);
  return handling;
};

/** Opens or closes the radio to match the listeners, one switch at a time. */
const settle = ({ reopen = false } = {}) => {
  switching = switching.then(async () => {
    if (listeners.length === 0) {
      if (state !== null && state !== 'missing') await radio.close().catch(() => {});
      state = null;
      return;
    }
    if (state === null || reopen) {
      const onChange = () => settle({ reopen: true });
      state = await radio.open({ onTouch, onChange }).catch(() => 'missing');
    }
    for (const listener of listeners) listener.onState(state);
  });
};

/**
 * Listens until the returned function is called. `onTag` gets { uid, text, unread }, which
 * domain/identifyScan.js explains. `onState` gets 'listening', 'off', 'missing', or 'onRequest'
 * where `askForTag` must be called from a tap.
 */
export const listenForTags = (listener) => {
  listeners.push(listener);
  settle();
  return () => {
    if (listeners.includes(listener)) listeners.splice(listeners.indexOf(listener), 1);
    settle();
  };
};

/** Looks for a tag now. An iPhone shows `prompt` on its sheet. */
export const askForTag = (prompt) =>
  radio.ask(prompt).catch((error) => onTouch({ uid: '', read: () => Promise.reject(error) }));

/** The way to turn NFC on. A browser cannot open the settings, so it only looks again. */
export const turnOnNfc = () =>
  radio.openSettings ? radio.openSettings().catch(() => {}) : settle({ reopen: true });
