import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { Command } from 'commander';
import { sql } from 'kysely';
import { backUp, isWholeBackup, restore, withDatabase } from '../db/backups.js';
import { copyToPostgres } from '../db/copyDatabase.js';
import migrate from '../db/migrate.js';
import { resources } from '../subjects.js';
import { dataOption, existingLocationOf, folderOf, hasAccounts, locationOf } from './dataFolder.js';
import OperatorError from './OperatorError.js';

const backup = new Command('backup')
  .description('copy everything to one file, while the server runs')
  .argument('<file>', 'the new file')
  .addOption(dataOption())
  .action(async (name, options) => {
    const file = resolve(name);
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Give a new name.`);
    if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
    await backUp(existingLocationOf(options), file);
    console.log(`Backed up to ${file}`);
  });

const keepPresentData = async (location, folder) => {
  const isThere = location.url
    ? await withDatabase(location, hasAccounts)
    : existsSync(location.file);
  if (!isThere) return;
  const kept = join(
    folder,
    `before-restore-${new Date().toISOString().replaceAll(':', '')}.sqlite`,
  );
  await backUp(location, kept).catch(({ message }) => {
    throw new OperatorError(
      `The present data cannot be read (${message}). Restore into an empty folder or database.`,
    );
  });
  console.log(`The data being replaced is kept in ${kept}`);
};

const restoreCommand = new Command('restore')
  .description('replace the data with a backup (stop the server first)')
  .argument('<file>', 'a file made by backup')
  .addOption(dataOption())
  .action(async (file, options) => {
    if (!(await isWholeBackup(file))) {
      throw new OperatorError(`${file} is not a whole Tea Grower backup. Nothing was changed.`);
    }
    const location = locationOf(options);
    await keepPresentData(location, folderOf(options));
    await restore(file, location, resources, folderOf(options));
    console.log('Restored. Phones will resend what they wrote since the backup.');
    console.log(
      'Payouts are held until each factory’s admin confirms which runs were already paid.',
    );
  });

// Every write begins on this row, so a server left running on the old file cannot take in more.
const SEAL = sql`create trigger moved before update on installation
  begin select raise(abort, 'This data has moved to PostgreSQL. Set DATABASE_URL.'); end`;

const moveToPostgres = new Command('move-to-postgres')
  .description('move the SQLite data into the empty PostgreSQL database at DATABASE_URL')
  .addOption(dataOption())
  .action(async (options) => {
    const target = locationOf(options);
    if (!target.url)
      throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
    await withDatabase(existingLocationOf({ ...options, sqlite: true }), (sqlite) =>
      withDatabase(target, async (postgres) => {
        if (await hasAccounts(postgres))
          throw new OperatorError('That database already holds accounts. Give an empty one.');
        await migrate(sqlite);
        await sqlite.transaction().execute(async (source) => {
          await source.updateTable('installation').set({ id: 1 }).execute();
          await copyToPostgres(source, postgres);
          await SEAL.execute(source);
        });
      }),
    );
    console.log(
      'Moved. Start the server again with DATABASE_URL set; phones carry on as they were.',
    );
  });

export default [backup, restoreCommand, moveToPostgres];
