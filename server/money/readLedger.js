import { spanOfMonth } from '../../domain/calendar.js';
import { ledgerOf } from '../../domain/money/ledger.js';

// A month is tens of thousands of weighings, so only what the ledger needs is read.
const WEIGHING_COLUMNS = [
  'id',
  'growerId',
  'factoryId',
  'centerId',
  'at',
  'netKg',
  'review',
  'voided',
  'growerName',
  'leafBookNo',
  'centerName',
];

const readWeighings = async (reader, factoryId, month) => {
  const { from, until } = spanOfMonth(month);
  const db = await reader.query();
  const rows = await db
    .selectFrom('weighings')
    .select(WEIGHING_COLUMNS)
    .where((eb) => eb.and({ factoryId, check: 0 }))
    .where('at', '>=', from)
    .where('at', '<', until)
    .execute();
  return rows.map(reader.resources.weighings.fromRowOf(WEIGHING_COLUMNS));
};

const readGrowers = async (reader, factoryId) =>
  (await reader.query())
    .selectFrom('growers')
    .select(['id', 'name', 'leafBookNo', 'centerId', 'factoryId'])
    .where((eb) => eb.and({ factoryId, deleted: 0 }))
    .execute();

/** A month's `price` and `ledger`, from what an account of the office can see. */
export default async (reader, actor, month) => {
  const { factoryId } = actor;
  const visible = (kind, records) =>
    records.filter((record) => reader.resources[kind].isVisible(record, actor));

  const prices = await reader.find('prices', { factoryId, month });
  const weighings = visible('weighings', await readWeighings(reader, factoryId, month));
  const payouts = visible('payouts', await reader.find('payouts', { factoryId, month }));
  const growers = visible('growers', await readGrowers(reader, factoryId));
  const growersById = new Map(growers.map((grower) => [grower.id, grower]));
  const growerOf = (id) => growersById.get(id);
  return { price: prices[0], ledger: ledgerOf({ weighings, prices, payouts, growerOf }) };
};
