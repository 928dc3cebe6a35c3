import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../ids.js';

// The library's defaults are Argon2id with OWASP's costs.
export const hashPassword = (password) => hash(password);

let decoyHash;

/** Takes as long for an unknown account, so that timing does not tell which numbers have one. */
export const isPasswordOf = async (user, password) => {
  decoyHash ??= hashPassword(randomToken());
  return verify(user?.passwordHash ?? (await decoyHash), password);
};
