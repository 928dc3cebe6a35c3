import chunks from '@tea-grower/domain/chunks';
import Problem from '@tea-grower/domain/Problem';
import Folder, { EMPTY_PART, partKey } from './Folder.js';
import { DRAFTS, FIRST_META, LAYOUT_VERSION, META, shapeOf } from './layout.js';

const MAX_KEYS = 450;

/**
 * An account's AsyncStorage as folders of rows, some of them in memory. Memory changes only after a
 * write has succeeded. The caller holds the account's lock around every call.
 */
export default class Disk {
  meta = FIRST_META;

  loaded = new Map();

  #storage;

  #partNumbers = new Map();

  #revision;

  constructor(storage) {
    this.#storage = storage;
  }

  /** The names of the stored folders that begin with `prefix`. */
  names(prefix = '') {
    return [...this.#partNumbers.keys()].filter((name) => name.startsWith(prefix));
  }

  #note(key, exists) {
    const [name, number] = key.split('#');
    if (number === undefined) return;
    const numbers = this.#partNumbers.get(name) ?? new Set();
    if (exists) numbers.add(Number(number));
    else numbers.delete(Number(number));
    if (numbers.size > 0) this.#partNumbers.set(name, numbers);
    else this.#partNumbers.delete(name);
  }

  async #read(name) {
    const numbers = [...(this.#partNumbers.get(name) ?? [])].sort((a, b) => a - b);
    const keys = numbers.map((number) => partKey(name, number));
    const groups = await Promise.all(
      chunks(keys, MAX_KEYS).map((group) => this.#storage.getMany(group)),
    );
    const texts = Object.assign({}, ...groups);
    const stored = numbers.map((number) => [number, texts[partKey(name, number)] ?? EMPTY_PART]);
    return [name, new Folder(name, shapeOf(name), stored)];
  }

  /** Reads afresh, and says so, if the store was written by anyone else, such as another tab. */
  async catchUp(isWanted) {
    const meta = JSON.parse(await this.#storage.getItem(META)) ?? FIRST_META;
    if (meta.layout > LAYOUT_VERSION) throw new Problem('app_outdated');
    const isStale = meta.revision !== this.#revision;
    if (isStale) {
      const keys = await this.#storage.getAllKeys();
      this.#partNumbers.clear();
      keys.forEach((key) => this.#note(key, true));
      this.loaded = new Map(
        await Promise.all(
          this.names()
            .filter(isWanted)
            .map((name) => this.#read(name)),
        ),
      );
      this.#revision = meta.revision;
    }
    this.meta = meta;
    return isStale;
  }

  /** Brings folders into memory. Says whether any was not there yet. */
  async load(names) {
    const missing = [...new Set(names)].filter((name) => !this.loaded.has(name));
    // One at a time, so that a tap or a scan can come between two of them.
    for (const name of missing) this.loaded.set(...(await this.#read(name)));
    return missing.length > 0;
  }

  async #write(values, meta) {
    try {
      await this.#storage.setMany({ ...values, [META]: JSON.stringify(meta) });
    } catch (cause) {
      throw Object.assign(new Problem('storage_full'), { cause });
    }
  }

  /**
   * Stores `edits` (folder name to a Map of row edits) and new `meta` fields in one atomic write.
   * Folders that do not fit in it are written beforehand, in the order given: callers put first
   * what is harmless to write twice.
   */
  async commit(edits, metaChanges) {
    await this.load([...edits.keys()]);
    const staged = [...edits].map(([name, rows]) => this.loaded.get(name).stage(rows));
    const writes = [{}];
    for (const { values } of staged.slice().reverse()) {
      if (Object.keys(writes[0]).length + Object.keys(values).length > MAX_KEYS) writes.unshift({});
      Object.assign(writes[0], values);
    }

    let { revision } = this.meta;
    for (const values of writes.slice(0, -1)) {
      revision += 1;
      await this.#write(values, { ...this.meta, revision });
    }
    const meta = { ...this.meta, ...metaChanges, revision: revision + Math.sign(edits.size) };
    await this.#write(writes.at(-1), meta);

    const written = writes.flatMap(Object.entries);
    written.forEach(([key]) => this.#note(key, true));
    // Each save empties the drafts, and would wait for the removal of a part that is soon used again.
    const emptied = written
      .filter(([key, text]) => text === EMPTY_PART && key !== partKey(DRAFTS, 0))
      .map(([key]) => key);
    // An empty part that outlives a failed removal does no harm.
    await this.#remove(emptied).catch(() => {});

    staged.forEach(({ apply }) => apply());
    this.meta = meta;
    this.#revision = meta.revision;
  }

  async #remove(keys) {
    for (const group of chunks(keys, MAX_KEYS)) {
      await this.#storage.removeMany(group);
      group.forEach((key) => this.#note(key, false));
    }
  }

  /** Removes whole folders without reading them. This is not atomic. */
  async drop(names) {
    for (const name of names) {
      this.loaded.delete(name);
      await this.#remove([...this.#partNumbers.get(name)].map((number) => partKey(name, number)));
    }
  }
}
