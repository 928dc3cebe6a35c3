import chunks from '../../domain/chunks.js';
import { withInitials } from '../../domain/changes.js';
import { changedFields } from '../../domain/sameValue.js';
import { randomToken } from '../ids.js';
import Reader from './Reader.js';

const ROWS_AT_ONCE = 2000;

/**
 * Writes records and publishes them to the feed that phones pull from. Writes are gathered and sent
 * together, before the next query or at the end, so a batch of 300 costs a handful of statements.
 */
export default class Transaction extends Reader {
  constructor(trx, resources, seq, insertRows) {
    super(trx, resources);
    this.insertRows = insertRows;
    this.seq = seq;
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
    const record = withInitials(resource.columns, stamped);
    if (before && Object.keys(changedFields(before, record)).length === 0) return before;
    const key = `${kind}/${record.id}`;
    if (!this.unwritten.has(key))
      this.unwritten.set(key, { resource, id: record.id, stored: before });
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

  /** Adds a row, with every column given, to a table that is not a kind of record. */
  append(table, row) {
    if (!this.newRows.has(table)) this.newRows.set(table, []);
    this.newRows.get(table).push(row);
    this.writeCount += 1;
  }

  /** Notes who did what. The operator's commands have no actor. */
  audit(actor, action, record, details = {}) {
    this.append('audit', {
      id: randomToken(),
      at: this.now,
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

  /** Numbers a staged record, and adds its row if it is new, and its rows of the feed. */
  publish({ resource, id, stored }) {
    const { name: kind, toRow, channelsOf } = resource;
    this.seq += 1;
    const { seq } = this;
    const record = { ...this.knownOf(kind).get(id), seq, createdSeq: stored?.createdSeq ?? seq };
    this.knownOf(kind).set(id, record);

    // Its former channels keep a row too, which tells their listeners that it has left their view.
    const formerChannels = stored ? channelsOf(stored) : [];
    for (const channel of new Set([...formerChannels, ...channelsOf(record)])) {
      this.append('feed', { channel, seq, kind, recordId: id });
    }
    if (!stored) this.append(kind, toRow(record));
  }

  async rewrite({ resource, id, stored }) {
    const { name: kind, toRow, channelsOf } = resource;
    await this.db
      .updateTable(kind)
      .set(toRow(changedFields(stored, this.knownOf(kind).get(id))))
      .where('id', '=', id)
      .execute();
    const formerChannels = channelsOf(stored);
    if (formerChannels.length > 0) {
      await this.db
        .deleteFrom('feed')
        .where('channel', 'in', formerChannels)
        .where('seq', '=', stored.seq)
        .execute();
    }
  }

  /**
   * A row is written after the rows that it points to: new ones in the order of the kinds, then
   * edits. While any foreign key is unmet, SQLite searches whole tables for each row that is added.
   */
  async flush() {
    const entries = [...this.unwritten.values()];
    this.unwritten.clear();
    entries.forEach((entry) => this.publish(entry));
    for (const table of new Set([...Object.keys(this.resources), ...this.newRows.keys()])) {
      for (const chunk of chunks(this.newRows.get(table) ?? [], ROWS_AT_ONCE)) {
        await this.insertRows(this.db, table, chunk);
      }
    }
    this.newRows.clear();
    for (const entry of entries.filter(({ stored }) => stored)) await this.rewrite(entry);
  }
}
