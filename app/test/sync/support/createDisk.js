import assert from 'node:assert/strict';

const MAX_KEYS = 500;
const MAX_VALUE_BYTES = 1_000_000;

/**
 * A phone's disk: named stores with AsyncStorage's limits. Each launch of the app gets its own handle,
 * which stops working when that launch is killed.
 */
export default (stores = new Map()) => {
  const disk = { stores, isFull: false, bytesRead: 0, bytesWritten: 0 };
  let death;

  /** Kills the app at a coming write, counted from 1, either just before it or just after. */
  disk.killAtWrite = (count, { isWritten }) => {
    death = { count, isWritten };
  };

  disk.spare = () => {
    death = undefined;
  };

  disk.open = (name, launch) => {
    if (!stores.has(name)) stores.set(name, new Map());
    const values = stores.get(name);
    const begin = (keys = []) => {
      assert.ok(keys.length <= MAX_KEYS, 'too many keys in one call');
      if (launch.isDead()) throw new Error('The app was killed');
    };
    const read = (key) => {
      disk.bytesRead += values.get(key)?.length ?? 0;
      return values.get(key) ?? null;
    };
    const write = (keys, apply) => {
      begin(keys);
      if (death) death.count -= 1;
      const isLast = death?.count === 0;
      if (!isLast || death.isWritten) apply();
      if (isLast) launch.kill();
      begin();
    };
    return {
      getItem: async (key) => begin() ?? read(key),
      getMany: async (keys) =>
        begin(keys) ?? Object.fromEntries(keys.map((key) => [key, read(key)])),
      getAllKeys: async () => begin() ?? [...values.keys()],
      removeMany: async (keys) => write(keys, () => keys.forEach((key) => values.delete(key))),
      setMany: async (entries) => {
        if (disk.isFull) throw new Error('database or disk is full');
        write(Object.keys(entries), () => {
          for (const [key, text] of Object.entries(entries)) {
            assert.ok(
              Buffer.byteLength(text) < MAX_VALUE_BYTES,
              `${key} is too large to read back`,
            );
            disk.bytesWritten += text.length;
            values.set(key, text);
          }
        });
      },
    };
  };

  return disk;
};
