import { Command, InvalidArgumentError } from 'commander';
import { addDays, startOfDay, today } from '../../domain/calendar.js';
import { day } from '../../domain/fields.js';
import { dataOption, withStore } from './dataFolder.js';

const parseDay = (typed) => {
  if (!day().schema.safeParse(typed).success)
    throw new InvalidArgumentError('Give a day as YYYY-MM-DD.');
  return typed;
};

const printLog = async ({ db }, since) => {
  const entries = db
    .selectFrom('audit')
    .leftJoin('users', 'users.id', 'audit.actorId')
    .leftJoin('factories', 'factories.id', 'audit.factoryId')
    .select([
      'at',
      'action',
      'users.name as by',
      'phone',
      'factories.name as factory',
      'recordId',
      'details',
    ])
    .where('at', '>=', startOfDay(since))
    .orderBy('at');
  for await (const entry of entries.stream()) {
    console.log(
      JSON.stringify({ ...entry, by: entry.by ?? 'operator', details: JSON.parse(entry.details) }),
    );
  }
};

export default new Command('audit')
  .description('print who approved, priced, paid, voided or reset what, as a line of JSON each')
  .option('--since <day>', 'the first day (default: 30 days ago)', parseDay)
  .addOption(dataOption())
  .action(({ since = addDays(today(), -30), ...options }) =>
    withStore(options, (store) => printLog(store, since)),
  );
