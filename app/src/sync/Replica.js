import kinds from '@tea-grower/domain/records/index';
import { inOrder } from './queue/entries.js';
import Overlay from './queue/Overlay.js';
import Disk from './storage/Disk.js';
import Edits from './storage/Edits.js';
import { folderOf, isAlwaysLoaded, JOURNAL, QUEUE, RECORDS } from './storage/layout.js';

/** Whether a shelf (a day or a month) overlaps any of some days or months. */
export const inPeriods = (shelf, periods) =>
  periods.some((period) => shelf.startsWith(period) || period.startsWith(shelf));

/** What the phone holds for one account: the server's records as last seen, under its own queue. */
export default class Replica {
  isOpen = false;

  /** Whether the last try at reading the held shelves failed. */
  isUnreadable = false;

  /** Counts the times that anything here may have changed. */
  version = 0;

  #holds = new Set();

  #listeners = new Set();

  #lock;

  #onWrite;

  constructor({ storage, lock, user, onWrite }) {
    this.disk = new Disk(storage);
    this.user = user;
    this.#lock = lock;
    this.#onWrite = onWrite;
    this.#rebuild();
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  announce() {
    this.version += 1;
    this.#listeners.forEach((listener) => listener());
  }

  get account() {
    return this.overlay.counted('users', this.user.id) ?? this.user;
  }

  rowsOf(folder) {
    return this.disk.loaded.get(folder)?.rows ?? new Map();
  }

  /** A record as the server last sent it, if it is in memory. */
  stored = (kindName, id) => {
    const prefix = folderOf(kindName, '');
    for (const [name, { rows }] of this.disk.loaded) {
      if (name.startsWith(prefix) && rows.has(id)) return rows.get(id);
    }
    return undefined;
  };

  /** The names of the stored shelves of a kind that overlap `periods`. */
  shelvesIn(kindName, periods) {
    const prefix = folderOf(kindName, '');
    return this.disk.names(prefix).filter((name) => inPeriods(name.slice(prefix.length), periods));
  }

  #isWanted = (name) => {
    if (isAlwaysLoaded(name)) return true;
    const [, kindName, shelf] = name.split('/');
    return (
      name.startsWith(RECORDS) &&
      [...this.#holds].some((hold) => hold.kindName === kindName && inPeriods(shelf, hold.periods))
    );
  };

  #rebuild() {
    const overlay = new Overlay(this.stored, this.user);
    inOrder(this.rowsOf(QUEUE).values()).forEach((entry) => overlay.add(entry));
    this.overlay = overlay;
  }

  /** Runs `task` alone, on the store as it now is, whichever tab wrote it last. */
  transact(task) {
    return this.#lock(async () => {
      try {
        if (await this.disk.catchUp(this.isOpen ? this.#isWanted : isAlwaysLoaded)) this.#rebuild();
        if (!this.isOpen) {
          // The scale is ready as soon as the growers are here. History follows.
          this.isOpen = true;
          this.announce();
          await this.loadHeld();
        }
        return await task?.();
      } finally {
        this.announce();
      }
    });
  }

  /** Frees the history that no screen is showing. Today's journal stays, as every send adds to it. */
  release() {
    const journal = JOURNAL + this.disk.meta.journalDay;
    for (const name of this.disk.loaded.keys()) {
      if (name !== journal && !this.#isWanted(name)) this.disk.loaded.delete(name);
    }
  }

  /** Inside `transact`: stores edits to any folders, and lays the queue over the result. */
  async commit(edits, meta) {
    await this.disk.commit(edits, meta);
    const changesView = (name) => name === QUEUE || name.startsWith(RECORDS);
    if ([...edits.keys()].some(changesView)) this.#rebuild();
    this.#onWrite();
  }

  /** Inside `transact`: adds an entry to the queue, at a cost that does not grow with the queue. */
  async append(entry, edits = new Edits()) {
    await this.disk.commit(edits.put(QUEUE, entry.key, entry), { nextSeq: entry.seq + 1 });
    this.overlay.add(entry);
    this.#onWrite();
  }

  /** Keeps a kind's shelves for `periods` in memory until the returned function is called. */
  hold(kindName, periods) {
    if (!kinds[kindName].shelf || periods.length === 0) return () => {};
    const hold = { kindName, periods };
    this.#holds.add(hold);
    // A failed read leaves the view loading. The next sync reads again, and reports the problem.
    this.transact(() => this.loadHeld()).catch(() => {});
    return () => this.#holds.delete(hold);
  }

  /** Inside `transact`: leaves in memory just the shelves that are held. */
  async loadHeld() {
    const wanted = [...this.#holds].flatMap((hold) => this.shelvesIn(hold.kindName, hold.periods));
    const hasLoaded = await this.disk.load(wanted).catch((error) => {
      this.isUnreadable = true;
      throw error;
    });
    this.isUnreadable = false;
    this.release();
    if (hasLoaded && this.overlay.entries.length > 0) this.#rebuild();
  }
}
