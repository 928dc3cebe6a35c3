/**
 * Reads records for the next transaction, by `load(reader)`, while `earlier` still has the writers'
 * turn. Resolves with a function that gives them to the next, for use once `earlier` has committed.
 * It gives none that can have changed: none that `earlier` knows, and none at all if any other
 * write came between the two.
 */
export default async (store, earlier, load) => {
  const reader = store.read();
  // Whatever this fails to read, the transaction reads for itself.
  await load(reader).catch(() => {});
  return (next) => {
    if (next.seq !== earlier.seq || next.epoch !== earlier.epoch) return;
    for (const [kind, records] of reader.known) {
      const [touched, known] = [earlier.knownOf(kind), next.knownOf(kind)];
      for (const [id, record] of records) if (!touched.has(id)) known.set(id, record);
    }
  };
};
