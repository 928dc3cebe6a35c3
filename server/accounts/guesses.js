import { MINUTE_MS } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import { digest, randomToken, sign } from '../ids.js';

/*
 * Wrong guesses are counted in buckets, in the database, so that every server process sees them.
 * No bucket is of an address alone, since a whole village may share one.
 */
const REMEMBERED_MS = 15 * MINUTE_MS;
const FROM_ONE_PLACE = 8;
const FROM_EVERYWHERE = 24;

/** The bucket of a guesser who is known, such as a signed-in account. */
export const ownBuckets = (name) => [{ bucket: digest(name), room: FROM_ONE_PLACE }];

/** The buckets of an unknown guesser. One stranger fills their own well before the shared one. */
export const strangerBuckets = (target, address) => [
  ...ownBuckets(`${target}/${address}`),
  { bucket: digest(target), room: FROM_EVERYWHERE },
];

/**
 * What a phone shows to prove that it has signed in with an account's present password. Its guesses
 * are counted apart, so strangers cannot lock the owner out of their own phone.
 */
export const deviceKeyOf = ({ secret }, user) =>
  sign(secret, `device/${user.id}/${user.passwordHash}`);

export const requireRoom = async (db, buckets) => {
  for (const { bucket, room } of buckets) {
    const oldest = await db
      .selectFrom('wrongGuesses')
      .select('expiresAt')
      .where('bucket', '=', bucket)
      .orderBy('expiresAt', 'desc')
      .limit(1)
      .offset(room - 1)
      .executeTakeFirst();
    const waitMs = oldest ? Date.parse(oldest.expiresAt) - Date.now() : 0;
    if (waitMs > 0)
      throw new Problem('too_many_guesses', { minutes: Math.ceil(waitMs / MINUTE_MS) });
  }
};

/**
 * Gives the result of `attempt(tx)`, or counts a wrong guess and throws `refusal` if it has none.
 * Verdicts take turns, so guesses sent all at once learn no more than those sent one by one.
 */
export const judgeGuess = async (store, buckets, refusal, attempt) => {
  const outcome = await store.write(async (tx) => {
    await requireRoom(tx.db, buckets);
    const result = await attempt(tx);
    if (result) return result;
    await tx.db.deleteFrom('wrongGuesses').where('expiresAt', '<', tx.now).execute();
    const expiresAt = new Date(Date.parse(tx.now) + REMEMBERED_MS).toISOString();
    for (const { bucket } of buckets) {
      tx.append('wrongGuesses', { id: randomToken(), bucket, expiresAt });
    }
    return undefined;
  });
  if (!outcome) throw refusal;
  return outcome;
};
