import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import migrate from '../db/migrate.js';
import openStore from '../store/openStore.js';
import { resources } from '../subjects.js';
import OperatorError from './OperatorError.js';
import { databaseUrl } from './settings.js';

export const dataOption = () =>
  new Option('--data <dir>', 'the folder of the SQLite database (default: "data")');

const pathOf = ({ data, demo }) => resolve(data ?? (demo ? 'demo-data' : 'data'));

export const folderOf = (options) => {
  mkdirSync(pathOf(options), { recursive: true, mode: 0o700 });
  return pathOf(options);
};

/** A demo never touches the PostgreSQL of a real installation. */
const whereIs = (options) => {
  const url = options.demo || options.sqlite ? undefined : databaseUrl();
  return url ? { url } : { file: join(pathOf(options), 'tea-grower.sqlite') };
};

/** Where a command's database is, or is to be made. */
export const locationOf = (options) => {
  const location = whereIs(options);
  if (location.file) folderOf(options);
  return location;
};

/** As `locationOf`, for a command that would do nothing useful on a new, empty database. */
export const existingLocationOf = (options) => {
  const location = whereIs(options);
  if (location.file && !existsSync(location.file)) {
    throw new OperatorError(`There is no data in ${pathOf(options)}. Name its folder with --data.`);
  }
  return location;
};

export const hasAccounts = async (db) => {
  await migrate(db);
  return Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
};

/** Runs one of the operator's commands against the database, and closes it. */
export const withStore = async (options, work, locate = existingLocationOf) => {
  const store = await openStore(locate(options), resources);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
};
