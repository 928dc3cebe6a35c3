import { ownDetailsOf } from '../../domain/records/growers.js';
import { unansweredOf } from './joinRequests.js';
import repointGrower from './repointGrower.js';

const union = (one, other) => [...new Set([...one, ...other])];

/**
 * Makes an account's own grower record one with a buyer's. The buyer's survives, with its centre
 * and book number, and takes over all that either had.
 */
export default async (tx, account, buyers) => {
  const own = account.grower;
  for (const { id } of await unansweredOf(tx, own.id)) await tx.remove('joinRequests', id);
  await tx.update('growers', own.id, { deleted: true, mergedInto: buyers.id, userId: null });
  await repointGrower(tx, own, buyers.id);

  const leavesCenter = own.centerId && own.centerId !== buyers.centerId;
  return tx.update('growers', buyers.id, {
    ...ownDetailsOf(account),
    userId: account.id,
    nfcTagUid: buyers.nfcTagUid ?? (own.factoryId === buyers.factoryId ? own.nfcTagUid : null),
    formerIds: union(buyers.formerIds, [own.id, ...own.formerIds]),
    factoryIds: union(buyers.factoryIds, own.factoryIds),
    landDistricts: union(buyers.landDistricts, own.landDistricts),
    departures: {
      ...buyers.departures,
      ...own.departures,
      ...(leavesCenter && { [own.centerId]: tx.now }),
    },
  });
};
