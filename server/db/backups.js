import { mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { recordRestore } from '../store/history.js';
import openStore from '../store/openStore.js';
import connect from './connect.js';
import { copyFromPostgres, copyToPostgres } from './copyDatabase.js';
import migrate from './migrate.js';

/* A backup is one SQLite file, whichever database it came from, and restores into either. */

export const withDatabase = async (location, work) => {
  const db = connect(location);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};

/** Gives `work` the path of a file that is removed afterwards, on the same disk as `folder`. */
const withDraft = async (folder, work) => {
  const scratch = await mkdtemp(join(folder, '.tea-grower-'));
  try {
    return await work(join(scratch, 'draft.sqlite'));
  } finally {
    await rm(scratch, { recursive: true });
  }
};

/** Writes a backup while servers go on running. The file appears only once it is whole and on disk. */
export const backUp = (location, file) =>
  withDraft(dirname(file), async (draft) => {
    await withDatabase(location, async (db) => {
      if (!location.url) return sql`vacuum into ${draft}`.execute(db);
      await migrate(db);
      return withDatabase({ file: draft }, async (copy) => {
        await migrate(copy);
        await copyFromPostgres(db, copy);
        // Left in WAL mode, it could not be read from a read-only disk.
        await sql`pragma journal_mode = delete`.execute(copy);
      });
    });
    const handle = await open(draft, 'r+');
    await handle.chmod(0o600);
    await handle.sync();
    await handle.close();
    await rename(draft, file);
  });

const withFile = async (file, work) => {
  const database = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    return await work(database);
  } finally {
    database.close();
  }
};

export const isWholeBackup = (file) =>
  withFile(
    file,
    (database) =>
      database.pragma('quick_check', { simple: true }) === 'ok' &&
      database.prepare('select id from installation').get() !== undefined,
  ).catch(() => false);

/**
 * Replaces a database with a backup, all or nothing. The backup is first brought up to date and
 * marked as restored in a draft, so there is no moment at which payouts are open on old records.
 */
export const restore = (file, location, resources, scratchFolder) =>
  withDraft(scratchFolder, async (draft) => {
    await withFile(file, (database) => database.backup(draft));
    const store = await openStore({ file: draft }, resources);
    try {
      await store.write(recordRestore);
      if (!location.url) await withFile(draft, (database) => database.backup(location.file));
      else {
        await withDatabase(location, async (postgres) => {
          await migrate(postgres);
          await copyToPostgres(store.db, postgres);
        });
      }
    } finally {
      await store.close();
    }
  });
