import { worksAt } from '../../../domain/roles.js';
import { bookKey } from '../../../domain/search.js';
import { digest } from '../../ids.js';
import { looseKey } from './headings.js';

/**
 * Adds what a row is compared by. Its `fingerprint` stays on the imported grower, who is therefore
 * still recognised after a change of name or book number.
 */
export const withKeys = (row) => {
  const { name, leafBookNo } = row.values;
  if (!name || !leafBookNo) return row;
  const keys = { book: bookKey(leafBookNo), person: looseKey(name) };
  return { ...row, ...keys, fingerprint: digest(`import/${keys.book}/${keys.person}`) };
};

const readRegistry = async (reader, factoryId) => {
  const growers = await (
    await reader.query()
  )
    .selectFrom('growers')
    .select(['name', 'bookKey', 'fingerprint', 'centerId'])
    .where((eb) => eb.and([eb('deleted', '=', eb.lit(0)), eb('factoryId', '=', factoryId)]))
    .execute();
  return {
    holders: new Map(growers.map((grower) => [grower.bookKey, grower])),
    imported: new Set(growers.map((grower) => grower.fingerprint)),
  };
};

/** Sorts rows into the `fresh` ones to add, a count of those already there, and `problems`. */
export default async (reader, actor, rows) => {
  const { factoryId } = actor;
  const { holders, imported } = await readRegistry(reader, factoryId);
  const firstRows = new Map();

  const judge = (row) => {
    const { book, person, fingerprint, values } = row;
    const earlier = firstRows.get(book);
    if (earlier && earlier.person !== person) {
      return { code: 'import_book_repeated', params: { row: earlier.row } };
    }
    if (earlier) return 'known';
    firstRows.set(book, row);
    if (imported.has(fingerprint)) return 'known';
    const holder = holders.get(book);
    if (!holder) return 'fresh';
    if (looseKey(holder.name) === person) return 'known';
    // A dealer is not told the names of other centres' growers.
    return worksAt(actor, { id: holder.centerId, factoryId })
      ? { code: 'import_book_held', params: { number: values.leafBookNo, name: holder.name } }
      : { code: 'import_book_elsewhere', params: { number: values.leafBookNo } };
  };

  const plan = { fresh: [], existing: 0, problems: [] };
  for (const row of rows) {
    const verdict = row.fingerprint && judge(row);
    const clash = verdict?.code && {
      ...verdict,
      field: 'leafBookNo',
      value: row.values.leafBookNo,
    };
    const problems = clash ? [clash, ...row.problems] : row.problems;
    if (problems.length > 0)
      plan.problems.push(...problems.map((one) => ({ row: row.row, ...one })));
    else if (verdict === 'fresh') plan.fresh.push(row);
    else plan.existing += 1;
  }
  return plan;
};
