import { stepOfEmptying } from '../../domain/bagSteps.js';
import bagEmptyings from '../../domain/records/bagEmptyings.js';
import { BUYER_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { addStep, bagsOf } from './steps.js';

export default defineResource(bagEmptyings, {
  audience: ({ factoryId, centerIds, authorId }) => [
    channel.factoryHistory(factoryId),
    channel.user(authorId),
    ...centerIds.map(channel.centerHistory),
  ],
  create: {
    roles: BUYER_ROLES,
    prepare: async ({ tx, actor, record }) => {
      const known = await bagsOf(tx, record);
      const own = known.filter((bag) => tx.resources.bags.isVisible(bag, actor));
      // Another centre's bags are passed over. One that the server lacks may yet arrive.
      const others = new Set(known.filter((bag) => !own.includes(bag)).map(({ id }) => id));
      return {
        bagIds: record.bagIds.filter((id) => !others.has(id)),
        centerIds: [...new Set(own.map((bag) => bag.centerId))].filter(Boolean),
      };
    },
    after: ({ tx, record }) => addStep(tx, record, stepOfEmptying(record)),
  },
});
