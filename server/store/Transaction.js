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

  async write({ resource, id, stored }) {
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
    if (!stored) {
      this.append(kind, toRow(record));
      return;
    }
    await this.db
      .updateTable(kind)
      .set(toRow(changedFields(stored, record)))
      .where('id', '=', id)
      .execute();
    if (formerChannels.length > 0) {
      await this.db
        .deleteFrom('feed')
        .where('channel', 'in', formerChannels)
        .where('seq', '=', stored.seq)
        .execute();
    }
  }

  async flush() {
    for (const entry of this.unwritten.values()) await this.write(entry);
    this.unwritten.clear();
    for (const [table, rows] of this.newRows) {
      for (const chunk of chunks(rows, ROWS_AT_ONCE)) await this.insertRows(this.db, table, chunk);
    }
    this.newRows.clear();
  }
}
