import { SelectQueryNode } from 'kysely';
import { Lru } from 'toad-cache';
import compileObject from '../../compileObject.js';

const SHAPES_KEPT = 200;

const rowMakers = new Lru(SHAPES_KEPT);

/** Making rows from arrays here is several times quicker than better-sqlite3's own way. */
const rowMakerFor = (names) => {
  const key = names.join();
  if (!rowMakers.get(key))
    rowMakers.set(
      key,
      compileObject(names, (value, index) => `source[${index}]`),
    );
  return rowMakers.get(key);
};

const forKysely = ({ rows, names, changes }) => ({
  rows: rows.length > 0 ? rows.map(rowMakerFor(names)) : rows,
  numAffectedRows: changes === undefined ? undefined : BigInt(changes),
});

/**
 * A Kysely driver whose callers take turns on the `writer`. If there is a `reader` too, selects
 * outside a transaction use that, and wait for no one.
 */
export default ({ writer, reader }) => {
  let lastTurn;
  const takeTurn = async () => {
    const earlier = lastTurn;
    let endTurn;
    lastTurn = new Promise((resolve) => {
      endTurn = resolve;
    });
    await earlier;
    return endTurn;
  };

  const acquireConnection = async () => {
    let endTurn;
    const inTurn = async () => {
      endTurn ??= await takeTurn();
      return writer;
    };
    const sideFor = (query) =>
      reader && !endTurn && SelectQueryNode.is(query) ? reader : inTurn();
    return {
      inTurn,
      runEach: (writes) => writer.runEach(writes),
      release: () => endTurn?.(),
      executeQuery: async ({ sql, parameters, query }) =>
        forKysely(await (await sideFor(query)).query(sql, parameters)),
      async *streamQuery({ sql, parameters }) {
        if (reader) throw new Error('A stream would hold every other read at its snapshot');
        for (const row of (await inTurn()).iterate(sql, parameters)) yield { rows: [row] };
      },
    };
  };

  return {
    init: async () => {},
    acquireConnection,
    releaseConnection: async (connection) => connection.release(),
    beginTransaction: async (connection) => (await connection.inTurn()).begin(),
    commitTransaction: async () => writer.commit(),
    rollbackTransaction: async () => writer.rollback(),
    destroy: async () => {
      const endTurn = await takeTurn();
      try {
        // The last to close copies the log back into the file.
        reader?.close();
        await writer.close();
      } finally {
        endTurn();
      }
    },
  };
};
