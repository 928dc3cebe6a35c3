import chunks from '../../domain/chunks.js';
import { changedFields } from '../../domain/sameValue.js';
import { randomToken } from '../ids.js';
import { feedRowsOf, removeEntry } from './feed.js';
import Reader from './Reader.js';

const ROWS_IN_LOT = 500;

/**
 * Writes records and publishes them to the feed that phones pull from. Writes are gathered and sent
 * together, before the next query, at `startFlush` or at the end, so a batch costs few round trips.
 */
export default class Transaction extends Reader {
  constructor(store, trx, { seq, epoch }) {
    super(store);
    this.db = trx;
    this.insertRows = store.db.insertRows;
    this.seq = seq;
    this.epoch = epoch;
    this.now = new Date().toISOString();
    this.writeCount = 0;
    this.unwritten = new Map();
    this.newRows = new Map();
  }

  stage(kind, draft, before) {
    const resource = this.resources[kind];
    const stamped = resource.stamp
      ? { ...draft, ...resource.stamp(draft, before, this.now) }
      : draft;
    const record = resource.complete(stamped);
    if (before && Object.keys(changedFields(before, record)).length === 0) return before;
    const key = `${kind}/${record.id}`;
    const { stored } = this.unwritten.get(key) ?? { stored: before };
    this.unwritten.set(key, { resource, record, stored });
    this.knownOf(kind).set(record.id, record);
    this.writeCount += 1;
    return record;
  }

  /** Adds a record, unchecked. Fields left out take their initial value. */
  insert(kind, record) {
    return this.stage(kind, record, undefined);
  }

  async update(kind, id, fields) {
    const before = await this.getStored(kind, id);
    return this.stage(kind, { ...before, ...fields }, before);
  }

  /** The row stays, so that a repeat of its create is still known. */
  remove(kind, id) {
    return this.update(kind, id, { deleted: true });
  }

  #gather(table, row) {
    if (!this.newRows.has(table)) this.newRows.set(table, []);
    this.newRows.get(table).push(row);
  }

  /** Adds a row, with every column given, to a table that is not a kind of record. */
  append(table, row) {
    this.#gather(table, row);
    this.writeCount += 1;
  }

  /** Notes who did what. The operator's commands have no actor. */
  audit(actor, action, record, details = {}) {
    this.append('audit', {
      id: randomToken(),
      // Not `now`, which several accounts' changes may share.
      at: new Date().toISOString(),
      actorId: actor?.id ?? null,
      factoryId: record?.factoryId ?? actor?.factoryId ?? null,
      action,
      recordId: record?.id ?? null,
      details: JSON.stringify(details),
    });
  }

  async query() {
    await this.flush();
    return this.db;
  }

  /** Numbers the staged records, and adds the rows of those that are new, and of the feed. */
  publish() {
    const byChannel = new Map();
    for (const { resource, record, stored } of this.unwritten.values()) {
      const { name: kind, toRow, channelsOf } = resource;
      this.seq += 1;
      const { seq } = this;
      Object.assign(record, { seq, createdSeq: stored?.createdSeq ?? seq });
      if (!stored) this.#gather(kind, toRow(record));

      // Its former channels keep an entry too, which tells their listeners that it has left their view.
      const channels = channelsOf(record);
      for (const channel of stored ? new Set([...channelsOf(stored), ...channels]) : channels) {
        if (!byChannel.has(channel)) byChannel.set(channel, []);
        byChannel.get(channel).push({ seq, kind, recordId: record.id });
      }
    }
    for (const [channel, entries] of byChannel)
      for (const row of feedRowsOf(channel, entries)) this.#gather('feed', row);
  }

  async rewrite({ resource, record, stored }) {
    const { name: kind, toColumns, channelsOf } = resource;
    await this.db
      .updateTable(kind)
      .set(toColumns(changedFields(stored, record)))
      .where('id', '=', record.id)
      .execute();
    await removeEntry(this.db, channelsOf(stored), { seq: stored.seq, kind });
  }

  /**
   * A row is written after the rows that it points to: new ones in the order of the kinds, then
   * edits. While any foreign key is unmet, SQLite searches whole tables for each row that is added.
   */
  async insertNew(options) {
    this.publish();
    const tables = [...new Set([...Object.keys(this.resources), ...this.newRows.keys()])];
    const lots = tables.flatMap((table) =>
      chunks(this.newRows.get(table) ?? [], ROWS_IN_LOT).map((rows) => ({ table, rows })),
    );
    this.unwritten.clear();
    this.newRows.clear();
    return lots.length > 0 && this.insertRows(this.db, lots, options);
  }

  /** New rows go at once, so that the database has work in hand. Edits wait for all `earlier` writes. */
  async send(earlier, options) {
    const edits = [...this.unwritten.values()].filter(({ stored }) => stored);
    const inserting = this.insertNew(options);
    const outcomes = await Promise.allSettled([earlier, inserting]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    for (const entry of edits) await this.rewrite(entry);
  }

  /**
   * Starts writing what is gathered, and lets the caller work on. A later flush reports a failure.
   * `checkKeys` says that no record points to one yet to be made, so foreign keys can be checked now.
   */
  startFlush({ checkKeys = false } = {}) {
    this.sending = this.send(this.sending, { checkKeys });
    this.sending.catch(() => {});
  }

  async flush() {
    this.startFlush();
    await this.sending;
  }
}
