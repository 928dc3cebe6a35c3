import { spanOfMonth } from '../../domain/calendar.js';
import { totalEarnings } from '../../domain/money/earnings.js';
import { totalPayouts } from '../../domain/money/ledger.js';
import { CARRIER_ROLES } from '../../domain/roles.js';
import { draftRun } from './runs.js';

/** The people in the field whose phones may still hold weighings that the server lacks. */
const findUnsynced = async (reader, factoryId, month) => {
  const { db } = reader;
  const { restoredAt } = await db
    .selectFrom('installation')
    .select('restoredAt')
    .executeTakeFirstOrThrow();
  const since = [spanOfMonth(month).until, restoredAt ?? ''].sort().at(-1);
  const staff = await db
    .selectFrom('users')
    .leftJoin('emptiedQueues', 'emptiedQueues.userId', 'users.id')
    .select(['id', 'name', 'phone', 'at as lastSyncAt'])
    .where((eb) => eb.and({ factoryId, status: 'active', deleted: 0 }))
    .where('role', 'in', CARRIER_ROLES)
    .where('centerIds', '!=', '[]')
    .orderBy('name')
    .execute();
  return staff.filter(({ lastSyncAt }) => !lastSyncAt || lastSyncAt < since);
};

/** What generating a month's payouts would do now. */
export default async (reader, actor, month) => {
  const { price, ledger, number, rows } = await draftRun(reader, actor, month);
  const { kg, waitingKg } = totalEarnings(ledger);
  return {
    month,
    number,
    pricePerKg: price?.pricePerKg ?? null,
    ...(price
      ? totalPayouts(rows)
      : { growerCount: ledger.length, kg, amountLkr: null, payLkr: null }),
    waitingKg,
    unsynced: await findUnsynced(reader, actor.factoryId, month),
  };
};
