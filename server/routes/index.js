import { addDays, today } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import routes from '../../domain/records/routes.js';
import { BUYER_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const checkPlan = async ({ tx, record, before, refs: { collectorId: collector } }) => {
  if (collector && !collector.centerIds.includes(record.centerId)) {
    throw new Problem('not_center_staff', { field: 'collectorId' });
  }
  const known = new Set(before?.stopIds);
  const added = record.stopIds.filter((id) => !known.has(id));
  await tx.preload('growers', added);
  for (const id of added) {
    // A grower who moved while the route was planned offline does not sink the whole route.
    const grower = await tx.get('growers', id);
    if (grower?.centerId !== record.centerId && !grower?.departures[record.centerId]) {
      throw new Problem('grower_not_yours', { field: 'stopIds' });
    }
  }
};

const resource = defineResource(routes, {
  audience: ({ centerId, factoryId }) => [channel.center(centerId), channel.factory(factoryId)],
  create: { roles: BUYER_ROLES, prepare: checkPlan },
  update: { roles: BUYER_ROLES, prepare: checkPlan },
  delete: { roles: BUYER_ROLES },
});

const sample = async ({ create, centers, growers }) => {
  const stopIds = [growers.main, ...growers.neighbours.slice(0, 4)].map(({ id }) => id);
  for (const date of [today(), addDays(today(), 1)]) {
    await create('collector', 'routes', { date, centerId: centers.main.id, stopIds });
  }
};

export default { resources: [resource], sample };
