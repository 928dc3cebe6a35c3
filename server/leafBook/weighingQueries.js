import weighingQueries from '../../domain/records/weighingQueries.js';
import { BUYER_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

/** A phone finds a query's weighing by its day, so the queries follow when the office corrects that. */
export const redateQueries = async (tx, { id: weighingId, at }) => {
  for (const { id } of await tx.find('weighingQueries', { weighingId })) {
    await tx.update('weighingQueries', id, { weighedAt: at });
  }
};

export default defineResource(weighingQueries, {
  audience: ({ growerId, centerId, factoryId }) => [
    channel.grower(growerId),
    channel.center(centerId),
    channel.factory(factoryId),
  ],
  create: { roles: ['grower'] },
  actions: { answer: { roles: BUYER_ROLES, once: true } },
});
