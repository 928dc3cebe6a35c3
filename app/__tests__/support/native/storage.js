import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_KEYS_PER_CALL = 500;
const MAX_VALUE_BYTES = 1_000_000;

const databases = new Map();
let calls = 0;
let underWay = 0;
let full = false;

const sqliteError = (message) =>
  Object.assign(new Error(message), {
    code: 'AsyncStorageError',
    userInfo: { type: 'SqliteException' },
  });

/** Each call takes a different time, so unawaited ones overtake each other, as on a phone. */
const open = async (name, keyCount = 0) => {
  calls += 1;
  underWay += 1;
  for (let turns = 3 - (calls % 3); turns > 0; turns -= 1) await nextTurn();
  underWay -= 1;
  if (keyCount > MAX_KEYS_PER_CALL) throw sqliteError('too many SQL variables');
  if (!databases.has(name)) databases.set(name, new Map());
  return databases.get(name);
};

const nativeModule = {
  async getValues(name, keys) {
    const rows = await open(name, keys.length);
    return keys.map((key) => {
      const value = rows.get(key) ?? null;
      // Android stores an oversized value without complaint, and then cannot read it.
      if (Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES) throw sqliteError('Row too big');
      return { key, value };
    });
  },
  async setValues(name, entries) {
    const rows = await open(name, entries.length);
    if (full) throw sqliteError('database or disk is full');
    if (entries.some(({ value }) => typeof value !== 'string')) throw sqliteError('not a string');
    entries.forEach(({ key, value }) => rows.set(key, value));
    return entries;
  },
  async removeValues(name, keys) {
    const rows = await open(name, keys.length);
    keys.forEach((key) => rows.delete(key));
  },
  getKeys: async (name) => [...(await open(name)).keys()],
  clearStorage: async (name) => (await open(name)).clear(),
};

/** The phone's disk, as AsyncStorage's named stores see it. */
export const storage = {
  nativeModule,
  databases,
  /** While full, every write fails. */
  setFull(value) {
    full = value;
  },
  /** Empties the disk, once the last test's app has finished writing, as of a half-typed draft. */
  async reset() {
    do await nextTurn();
    while (underWay > 0);
    databases.clear();
    full = false;
  },
};
