import { join } from 'node:path';
import { sql } from 'kysely';
import { addMonths, thisMonth } from '../../../domain/calendar.js';
import { scratchFolder } from './scratchData.js';
import startServer from './startServer.js';

/** Months before the sample's, with no leaf and no price. */
export const emptyMonth = (back = 0) => addMonths(thisMonth(), -6 - back);

export const ON_SQLITE = { location: { file: ':memory:' } };

/** Copies a SQLite server's database to a file, and gives the options that start a server on it. */
export const backUp = async (test, server) => {
  const file = join(await scratchFolder(test), 'backup.sqlite');
  await sql`vacuum into ${file}`.execute(server.store.db);
  return { empty: true, location: { file } };
};

/** The sample's accounts on a server that closes with the `test`, and shorthand for closing a month. */
export default async (test, options) => {
  const server = await startServer(options);
  test.after(() => server.close());
  const [grower, collector, dealer, factory] = await Promise.all(
    ['grower', 'collector', 'dealer', 'factory'].map(server.as),
  );
  return {
    server,
    grower,
    collector,
    dealer,
    factory,
    /** Weighs a net weight, for the sample's grower unless `fields` say otherwise. */
    weigh: (month, grossKg, fields) =>
      collector.create('/weighings', {
        growerId: grower.user.growerId,
        at: `${month}-15T10:00:00+05:30`,
        grossKg,
        bagCount: 0,
        tarePerBagKg: 0,
        ...fields,
      }),
    price: (month, pricePerKg) => factory.create('/prices', { month, pricePerKg }),
    /** Generates a run, and gives each payout as [kg, amountLkr, payLkr]. */
    pay: async (month) =>
      (await factory.post('/payouts', { month })).items.map((one) => [
        one.kg,
        one.amountLkr,
        one.payLkr,
      ]),
  };
};
