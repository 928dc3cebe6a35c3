import { randomInt } from 'node:crypto';
import { CLAIM_CODE_DIGITS, RESET_CODE_DIGITS } from '../../domain/accountForms.js';
import { DAY_MS, MINUTE_MS } from '../../domain/calendar.js';
import { digest, randomToken } from '../ids.js';

const digits = (length) => () => String(randomInt(10 ** length)).padStart(length, '0');

const setupLink = { lifeMs: DAY_MS, make: () => randomToken(24) };

/** Short-lived, one-time secrets. A claim code is the longer, as nothing else is typed with it. */
const PURPOSES = {
  reset: { lifeMs: 30 * MINUTE_MS, make: digits(RESET_CODE_DIGITS) },
  claim: { lifeMs: DAY_MS, make: digits(CLAIM_CODE_DIGITS) },
  setup: setupLink,
  firstSetup: setupLink,
};

const idOf = (purpose, code) => digest(`${purpose}/${code}`);

/** Forgets the codes that match, by `purpose`, `subjectId` or `issuerId`. */
export const dropCodes = (tx, where) =>
  tx.db
    .deleteFrom('codes')
    .where((eb) => eb.and(where))
    .execute();

/** The `{ purpose, subjectId, issuerId }` of a code that is still good. */
export const findCode = (tx, purpose, code) =>
  tx.db
    .selectFrom('codes')
    .select(['purpose', 'subjectId', 'issuerId'])
    .where('id', '=', idOf(purpose, code))
    .where('expiresAt', '>=', tx.now)
    .executeTakeFirst();

/** Makes a code in place of the subject's last one. Only its hash is kept. */
export const issueCode = async (tx, purpose, subjectId, issuer) => {
  const { lifeMs, make } = PURPOSES[purpose];
  await tx.db.deleteFrom('codes').where('expiresAt', '<', tx.now).execute();
  await dropCodes(tx, { purpose, subjectId });
  let code = make();
  while (await findCode(tx, purpose, code)) code = make();
  const expiresAt = new Date(Date.parse(tx.now) + lifeMs).toISOString();
  const issuerId = issuer?.id ?? null;
  tx.append('codes', { id: idOf(purpose, code), purpose, subjectId, issuerId, expiresAt });
  return { code, expiresAt };
};
