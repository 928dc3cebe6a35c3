import DISTRICTS from '../../domain/districts.js';
import { resources } from '../../server/subjects.js';

const whenOf = (record) => record.at ?? record.date ?? record.month ?? record.createdAt ?? '';

/** The records that a signed-in client sees, by kind, newest first. */
export const recordsSeenBy = async (client) => {
  const lists = Object.values(resources).map(async ({ name, path }) => {
    const records = await client.list(path);
    return [name, records.sort((one, other) => whenOf(other).localeCompare(whenOf(one)))];
  });
  return Object.fromEntries(await Promise.all(lists));
};

const textsIn = (value) => {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
};

/** The names and notes that people typed, which stay as typed. Codes and districts must be translated. */
export const typedTextsIn = (records) =>
  [...new Set(textsIn(records))]
    .filter((text) => /[a-z]{2}/.test(text) && /^[A-Z]| /.test(text) && !DISTRICTS.includes(text))
    .sort((one, other) => other.length - one.length);
