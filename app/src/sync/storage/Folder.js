import { packRows, unpackRows } from '@tea-grower/domain/wire';

// Sinhala and Tamil take three bytes a character, and a value must stay well under 1 MB.
const MAX_PART_LENGTH = 200_000;

export const EMPTY_PART = '[]';

export const partKey = (name, number) => `${name}#${number}`;

/** A set of rows, stored in numbered parts so that changing one row rewrites only its part. */
export default class Folder {
  rows = new Map();

  #parts = new Map();

  #partOf = new Map();

  #lastPart = 0;

  #list;

  /** `stored` pairs each part's number with its text. */
  constructor(name, { idField, partSize }, stored) {
    Object.assign(this, { name, idField, partSize });
    this.#take(stored.map(([number, text]) => [number, unpackRows(JSON.parse(text))]));
  }

  /** The rows as an array, which stays the same one until the folder changes. */
  get list() {
    this.#list ??= [...this.rows.values()];
    return this.#list;
  }

  #take(parts) {
    for (const [number, rows] of parts) {
      if (rows.length > 0) this.#parts.set(number, rows);
      else this.#parts.delete(number);
      this.#lastPart = Math.max(this.#lastPart, number);
      for (const row of rows) {
        this.rows.set(row[this.idField], row);
        this.#partOf.set(row[this.idField], number);
      }
    }
    this.#list = undefined;
  }

  /**
   * Prepares edits, given as a Map from id to row, or to null for a removal. Returns the values to
   * store, and `apply`, which shows the edits here once they are stored.
   */
  stage(edits) {
    const touched = new Map();
    const rowsOf = (number) => {
      if (!touched.has(number)) {
        const kept = (this.#parts.get(number) ?? []).map((row) =>
          edits.has(row[this.idField]) ? edits.get(row[this.idField]) : row,
        );
        touched.set(number, kept.filter(Boolean));
      }
      return touched.get(number);
    };

    let last = this.#lastPart;
    for (const [id, row] of edits) {
      if (this.#partOf.has(id)) rowsOf(this.#partOf.get(id));
      else if (row) {
        if ((touched.get(last) ?? this.#parts.get(last))?.length >= this.partSize) last += 1;
        rowsOf(last).push(row);
      }
    }

    const values = {};
    // Parts split off here join the Map, and so are written, or split again, in their turn.
    for (const [number, rows] of touched) {
      let text = JSON.stringify(packRows(rows));
      while (text.length > MAX_PART_LENGTH && rows.length > 1) {
        last += 1;
        touched.set(last, rows.splice(Math.ceil(rows.length / 2)));
        text = JSON.stringify(packRows(rows));
      }
      values[partKey(this.name, number)] = text;
    }

    const apply = () => {
      for (const [id, row] of edits) {
        if (!row) {
          this.rows.delete(id);
          this.#partOf.delete(id);
        }
      }
      this.#take(touched);
    };
    return { values, apply };
  }
}
