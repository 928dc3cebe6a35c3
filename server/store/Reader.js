/** Reads records by kind name, each from the database once. Use one for one request. */
export default class Reader {
  constructor({ db, resources }, known = new Map()) {
    this.db = db;
    this.isAmong = db.isAmong;
    this.resources = resources;
    this.known = known;
  }

  knownOf(kind) {
    if (!this.known.has(kind)) this.known.set(kind, new Map());
    return this.known.get(kind);
  }

  /** Fetches many records in one query, ahead of `get`. */
  async preload(kind, ids) {
    const known = this.knownOf(kind);
    const missing = [...new Set(ids)].filter((id) => !known.has(id));
    if (missing.length === 0) return;
    const query = this.db.selectFrom(kind).selectAll().where(this.isAmong('id', missing));
    const rows = await query.execute();
    missing.forEach((id) => known.set(id, undefined));
    rows.forEach((row) => known.set(row.id, this.resources[kind].fromRow(row)));
  }

  /** The same for records of any kinds, given as { kind, recordId }. */
  async preloadEach(wanted) {
    const idsByKind = {};
    for (const { kind, recordId } of wanted) (idsByKind[kind] ??= []).push(recordId);
    for (const [kind, ids] of Object.entries(idsByKind)) await this.preload(kind, ids);
  }

  /** One step for all three ways to get a record, as a batch makes thousands of these calls. */
  async lookUp(kind, id, { follows, isLive }) {
    const known = this.knownOf(kind);
    if (id && !known.has(id)) await this.preload(kind, [id]);
    const record = known.get(id);
    if (follows && record?.mergedInto)
      return this.lookUp(kind, record.mergedInto, { follows, isLive });
    return isLive && record?.deleted ? undefined : record;
  }

  /** The record under an id, even if it is deleted. */
  getStored(kind, id) {
    return this.lookUp(kind, id, {});
  }

  /** As `getStored`, but a record that was merged into another gives that one. */
  follow(kind, id) {
    return this.lookUp(kind, id, { follows: true });
  }

  get(kind, id) {
    return this.lookUp(kind, id, { follows: true, isLive: true });
  }

  /** Kysely, for queries of your own. Values come back as stored: see db/tables.js. */
  async query() {
    return this.db;
  }

  /** The records whose fields equal those in `where`. `refine` may add to the Kysely query. */
  async find(kind, where, refine = (query) => query) {
    const { toColumns, fromRow } = this.resources[kind];
    const db = await this.query();
    const query = db
      .selectFrom(kind)
      .selectAll()
      .where((eb) => eb.and([eb('deleted', '=', eb.lit(0)), eb.and(toColumns(where))]));
    const records = (await refine(query).execute()).map(fromRow);
    records.forEach((record) => this.knownOf(kind).set(record.id, record));
    return records;
  }

  async findOne(kind, where) {
    const [record] = await this.find(kind, where, (query) => query.limit(1));
    return record;
  }
}
