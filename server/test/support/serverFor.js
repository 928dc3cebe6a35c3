import startServer from './startServer.js';

/** A server of its own for one test, closed when that ends. `auditOf(id)` lists a record's actions by name. */
export default async (test, options) => {
  const server = await startServer({ onDisk: true, ...options });
  test.after(server.close);
  const auditOf = async (recordId) => {
    const query = server.store.db
      .selectFrom('audit')
      .select('action')
      .where('recordId', '=', recordId);
    return (await query.execute()).map(({ action }) => action).sort();
  };
  /** Makes every row of `codes` or `wrongGuesses` old. */
  const expire = (table) =>
    server.store.db.updateTable(table).set({ expiresAt: '2020-01-01T00:00:00.000Z' }).execute();
  return { ...server, auditOf, expire };
};
