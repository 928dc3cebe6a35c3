import { isIP } from 'node:net';
import OperatorError from './OperatorError.js';

// The settings that come from the environment. An address may hold a password, so none is echoed.

const urlSetting = (name, protocols, example) => {
  const value = process.env[name];
  if (value && !protocols.includes(URL.parse(value)?.protocol)) {
    throw new OperatorError(`${name} must be an address such as ${example}`);
  }
  return value || undefined;
};

export const databaseUrl = () =>
  urlSetting(
    'DATABASE_URL',
    ['postgres:', 'postgresql:'],
    'postgres://user:password@host/database',
  );

export const weatherUrl = () =>
  urlSetting('WEATHER_URL', ['http:', 'https:'], 'https://host/v1/forecast');

/** The proxies whose X-Forwarded-For is believed. One on this computer is, unless told otherwise. */
export const trustedProxies = () => {
  const addresses = (process.env.TRUSTED_PROXIES || '127.0.0.1,::1')
    .split(',')
    .map((one) => one.trim());
  if (!addresses.every((address) => isIP(address.replace(/\/\d{1,3}$/, '')))) {
    throw new OperatorError(
      'TRUSTED_PROXIES must be IP addresses or ranges, such as 10.0.0.5,10.1.0.0/16',
    );
  }
  return addresses;
};
