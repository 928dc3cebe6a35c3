import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import openStore from '../../../../server/store/openStore.js';

/** The whole database, as bytes. */
export const takeBackup = async (store) => {
  const folder = await mkdtemp(join(tmpdir(), 'tea-backup-'));
  const file = join(folder, 'backup.sqlite');
  try {
    await sql`vacuum into ${file}`.execute(store.db);
    return await readFile(file);
  } finally {
    await rm(folder, { recursive: true });
  }
};

/** Opens a backup under a running server, as if it had been stopped, restored and started. */
export const restoreBackup = async (store, backup) => {
  await store.close();
  Object.assign(store, await openStore({ file: backup }, store.resources));
};
