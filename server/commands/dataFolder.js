import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import openStore from '../store/openStore.js';
import { resources } from '../subjects.js';

export const dataOption = () =>
  new Option('--data <dir>', 'the folder of the SQLite database (default: "data")');

/** Where a command's database is. A demo never touches the PostgreSQL of a real installation. */
export const locationOf = ({ data, demo }) => {
  const url = demo ? undefined : process.env.DATABASE_URL;
  if (url) return { url };
  const folder = resolve(data ?? (demo ? 'demo-data' : 'data'));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return { file: join(folder, 'tea-grower.sqlite') };
};

export const openData = (options) => openStore(locationOf(options), resources);

/** Runs one of the operator's commands against the database, and closes it. */
export const withStore = async (options, work) => {
  const store = await openData(options);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
};
