import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

const getMigrations = async () => {
  const files = await readdir(FOLDER);
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
};

/** Brings the tables up to date, or else up to the migration named `last`. */
export default async (db, last) => {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error;
};
