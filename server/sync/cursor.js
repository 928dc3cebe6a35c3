import { timingSafeEqual } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import Problem from '../../domain/Problem.js';
import { digest, sign } from '../ids.js';
import { noticeLostEpoch, remembers } from '../store/history.js';

/*
 * A cursor holds the head of history when it was made, how far its holder has read each channel,
 * and how far it has been told to forget each channel that it has left. It names channels, so it
 * is signed, for one account and one list.
 *
 * Most cursors are up to date on every channel, and travel with every poll. Those are written
 * "epoch~seq~set", where `set` names a row of `channelSets`, so their length is the same for a
 * dealer with fifty centres.
 */
const NOTHING_SEEN = { head: { seq: 0 }, read: {}, leaving: {} };

const SET_ID_LENGTH = 12;

const findSet = (db, id) =>
  db.selectFrom('channelSets').select('channels').where('id', '=', id).executeTakeFirst();

const encode = async (db, cursor) => {
  const { head, read, leaving } = cursor;
  const isUpToDate =
    Object.keys(leaving).length === 0 && Object.values(read).every((seq) => seq === head.seq);
  if (!isUpToDate) return deflateRawSync(JSON.stringify(cursor)).toString('base64url');

  const channels = JSON.stringify(Object.keys(read));
  const id = digest(channels).slice(0, SET_ID_LENGTH);
  if (!(await findSet(db, id))) {
    await db
      .insertInto('channelSets')
      .values({ id, channels })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return [head.epoch, head.seq, id].join('~');
};

/** Leaves out `read` if its set was lost in a restore. */
const decode = async (db, body) => {
  const [epoch, seq, id] = body.split('~');
  if (!id) return JSON.parse(inflateRawSync(Buffer.from(body, 'base64url')));
  const head = { epoch, seq: Number(seq) };
  const set = await findSet(db, id);
  const read = set && Object.fromEntries(JSON.parse(set.channels).map((name) => [name, head.seq]));
  return { head, read, leaving: {} };
};

export const sealCursor = async ({ db, secret }, scope, cursor) => {
  const body = await encode(db, cursor);
  return `${body}.${sign(secret, `cursor/${scope}/${body}`)}`;
};

const SEALED = /^([\w.~-]+)\.([\w-]{16})$/;

/** Reads a cursor. Refuses one that is not ours, or is from history that a restore has lost. */
export const openCursor = async (store, scope, sealed) => {
  if (!sealed) return NOTHING_SEEN;
  const [, body, signature] = SEALED.exec(sealed) ?? [];
  const expected = sign(store.secret, `cursor/${scope}/${body}`);
  if (!signature || !timingSafeEqual(Buffer.from(signature), Buffer.from(expected))) {
    throw new Problem('cursor_invalid');
  }
  const cursor = await decode(store.db, body);
  if (!(await remembers(store.db, cursor.head))) {
    await store.write((tx) => noticeLostEpoch(tx, cursor.head.epoch));
    throw new Problem('history_restored');
  }
  if (!cursor.read) throw new Problem('history_restored');
  return cursor;
};
