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

  /** The record under an id, even if it is deleted. */
  async getStored(kind, id) {
    const known = this.knownOf(kind);
    if (id && !known.has(id)) await this.preload(kind, [id]);
    return known.get(id);
  }

  /** As `getStored`, but a record that was merged into another gives that one. */
  async follow(kind, id) {
    const record = await this.getStored(kind, id);
    return record?.mergedInto ? this.follow(kind, record.mergedInto) : record;
  }

  async get(kind, id) {
    const record = await this.follow(kind, id);
    return record?.deleted ? undefined : record;
  }

  /** Kysely, for queries of your own. Values come back as stored: see db/tables.js. */
  async query() {
    return this.db;
  }

  /** The records whose fields equal those in `where`. `refine` may add to the Kysely query. */
  async find(kind, where, refine = (query) => query) {
    const { toRow, fromRow } = this.resources[kind];
    const db = await this.query();
    const query = db
      .selectFrom(kind)
      .selectAll()
      .where((eb) => eb.and([eb('deleted', '=', eb.lit(0)), eb.and(toRow(where))]));
    const records = (await refine(query).execute()).map(fromRow);
    records.forEach((record) => this.knownOf(kind).set(record.id, record));
    return records;
  }

  async findOne(kind, where) {
    const [record] = await this.find(kind, where, (query) => query.limit(1));
    return record;
  }
}
