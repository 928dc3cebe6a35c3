import { centreOf } from '../../domain/boundary.js';
import Problem from '../../domain/Problem.js';
import availability from '../../domain/records/availability.js';
import { BUYER_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { ownCenter, ownLand } from './places.js';

const address = async (context) => {
  const { growerId, date, landId } = context.record;
  const center = await ownCenter(context);
  if (await context.tx.findOne('availability', { growerId, date })) {
    throw new Problem('availability_exists', { field: 'date' });
  }
  const land = await ownLand(context, landId);
  return { centerId: center.id, factoryId: center.factoryId, ...(land && centreOf(land)) };
};

export default defineResource(availability, {
  audience: ({ growerId, centerId, factoryId }) => [
    channel.grower(growerId),
    channel.center(centerId),
    channel.factory(factoryId),
  ],
  create: { roles: ['grower'], prepare: address },
  update: { roles: ['grower', ...BUYER_ROLES] },
  delete: { roles: ['grower'] },
});
