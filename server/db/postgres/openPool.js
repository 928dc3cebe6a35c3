import pg from 'pg';

/**
 * Several COPY statements in one round trip. Their data follows at once, without waiting to be asked
 * for, so the database works while this process does. After an error, the protocol drops the rest.
 */
const copyQuery = (text, blocks, callback) => {
  const query = new pg.Query(text, callback);
  return Object.assign(query, {
    submit: (connection) => {
      connection.stream.cork();
      connection.query(text);
      for (const block of blocks) {
        connection.sendCopyFromChunk(block);
        connection.endCopyFrom();
      }
      connection.stream.uncork();
    },
    handleCopyInResponse: () => {},
  });
};

/** Kysely knows nothing of COPY, so the data travels as the statements' parameters. */
class CopyingClient extends pg.Client {
  query(statement, parameters, ...rest) {
    if (typeof statement !== 'string' || !statement.startsWith('copy '))
      return super.query(statement, parameters, ...rest);
    return new Promise((resolve, reject) => {
      super.query(
        copyQuery(statement, parameters, (error) => (error ? reject(error) : resolve({}))),
      );
    });
  }
}

export default (connectionString, { overlaps }) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    Client: CopyingClient,
    pipeline: overlaps,
  });
  // A broken connection fails its own query and is dropped. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
};
