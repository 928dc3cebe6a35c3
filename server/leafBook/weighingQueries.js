import weighingQueries from '../../domain/records/weighingQueries.js';
import { BUYER_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

export default defineResource(weighingQueries, {
  audience: ({ growerId, centerId, factoryId }) => [
    channel.grower(growerId),
    channel.center(centerId),
    channel.factory(factoryId),
  ],
  create: { roles: ['grower'] },
  actions: { answer: { roles: BUYER_ROLES, once: true } },
});
