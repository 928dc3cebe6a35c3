import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set when the suite runs on PostgreSQL. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

const administer = async (statement) => {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty PostgreSQL database, as { url, remove }. */
export const scratchPostgres = async () => {
  const url = new URL(POSTGRES);
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  url.pathname = name;
  return { url: url.href, remove: () => administer(`drop database ${name} with (force)`) };
};

const newFolder = () => mkdtemp(join(tmpdir(), 'tea-grower-'));

const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 5 });

/** The location of an empty database of the suite's kind, with `remove` if it leaves anything. */
export const scratchDatabase = async (onDisk) => {
  if (POSTGRES) return scratchPostgres();
  if (!onDisk) return { file: ':memory:' };
  const folder = await newFolder();
  return { file: join(folder, 'tea-grower.sqlite'), remove: () => removeFolder(folder) };
};

export const scratchFolder = async (t) => {
  const folder = await newFolder();
  t.after(() => removeFolder(folder));
  return folder;
};

/** Somewhere for the commands to keep data, on the suite's database: { folder, url, location }. */
export const scratchData = async (t, onPostgres = POSTGRES) => {
  const folder = await scratchFolder(t);
  if (!onPostgres) return { folder, location: { file: join(folder, 'tea-grower.sqlite') } };
  const { url, remove } = await scratchPostgres();
  t.after(remove);
  return { folder, url, location: { url } };
};
