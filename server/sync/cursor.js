import { timingSafeEqual } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import Problem from '../../domain/Problem.js';
import { sign } from '../ids.js';
import { noticeLostEpoch, remembers } from '../store/history.js';

/*
 * A cursor holds the head of history when it was made, how far its holder has read each channel,
 * and how far it has been told to forget each channel that it has left. It names channels, so it
 * is signed, for one account and one list.
 */
export const NOTHING_SEEN = { head: { seq: 0 }, read: {}, leaving: {} };

export const sealCursor = ({ secret }, scope, cursor) => {
  const body = deflateRawSync(JSON.stringify(cursor)).toString('base64url');
  return `${body}.${sign(secret, `cursor/${scope}/${body}`)}`;
};

const SEALED = /^([\w-]+)\.([\w-]{16})$/;

/** Reads a cursor. Refuses one that is not ours, or is from history that a restore has lost. */
export const openCursor = async (store, scope, sealed) => {
  if (!sealed) return NOTHING_SEEN;
  const [, body, signature] = SEALED.exec(sealed) ?? [];
  const expected = sign(store.secret, `cursor/${scope}/${body}`);
  if (!signature || !timingSafeEqual(Buffer.from(signature), Buffer.from(expected))) {
    throw new Problem('cursor_invalid');
  }
  const cursor = JSON.parse(inflateRawSync(Buffer.from(body, 'base64url')));
  if (await remembers(store.db, cursor.head)) return cursor;
  await store.write((tx) => noticeLostEpoch(tx, cursor.head.epoch));
  throw new Problem('history_restored');
};
