import { createHmac, hash, randomBytes } from 'node:crypto';

export const randomToken = (bytes = 12) => randomBytes(bytes).toString('base64url');

/** An id made by the server. Its dot keeps it apart from every id that a client may send. */
export const serverId = (prefix, rest = randomToken()) => `${prefix}.${rest}`;

export const digest = (text) => hash('sha256', text, 'base64url').slice(0, 22);

export const sign = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('base64url').slice(0, 16);
