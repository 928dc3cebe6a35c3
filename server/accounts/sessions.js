import { DAY_MS } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import { digest, randomToken } from '../ids.js';

const IDLE_LIMIT_MS = 180 * DAY_MS;

/*
 * A refresh token is a session's id and its secret. It is not replaced when used, so a lost reply
 * signs nobody out. Every call looks its session up, so ending one takes effect at once.
 */
export const startSession = (tx, userId) => {
  const id = randomToken();
  const secret = randomToken(24);
  tx.append('sessions', { id, userId, secretHash: digest(secret), usedAt: tx.now });
  return { id, userId, refreshToken: `${id}.${secret}` };
};

const matching = (refreshToken) => {
  const [id, secret = ''] = refreshToken.split('.');
  return (eb) => eb.and({ id, secretHash: digest(secret) });
};

export const renewSession = async (tx, refreshToken) => {
  const session = await tx.db
    .updateTable('sessions')
    .set({ usedAt: tx.now })
    .where(matching(refreshToken))
    .where('usedAt', '>', new Date(Date.now() - IDLE_LIMIT_MS).toISOString())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw new Problem('signed_out');
  return { ...session, refreshToken };
};

export const endSession = (tx, refreshToken) =>
  tx.db.deleteFrom('sessions').where(matching(refreshToken)).execute();

/** Ends an account's sign-ins, all but `keptId` if given. */
export const endSessionsOf = (tx, userId, keptId = '') =>
  tx.db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId).execute();

export const findSession = (db, id) =>
  db.selectFrom('sessions').select(['id', 'userId']).where('id', '=', id).executeTakeFirst();
