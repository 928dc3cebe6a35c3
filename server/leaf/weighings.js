import Problem from '../../domain/Problem.js';
import weighings, { mayAccept } from '../../domain/records/weighings.js';
import { BUYER_ROLES, OFFICE_ROLES, worksAt } from '../../domain/roles.js';
import { linkBags, relinkBags } from '../bags/steps.js';
import completeCollections from '../requests/completeCollections.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import admitWeighing from './admitWeighing.js';
import { enterWeighing, reenterWeighing } from './leafEntries.js';

const mayStandAt = (actor, { stage }) => stage === 'farm_gate' || actor.role === 'factory';

const takeIn = (tx, weighing) => {
  enterWeighing(tx, weighing);
  return linkBags(tx, weighing);
};

const revise = async (tx, weighing) => {
  await reenterWeighing(tx, weighing);
  await relinkBags(tx, weighing);
};

export default defineResource(weighings, {
  audience: ({ growerId, centerId, factoryId, collectorId, check }) => [
    channel.factoryHistory(factoryId),
    ...(check
      ? [channel.user(collectorId)]
      : [channel.grower(growerId), channel.centerHistory(centerId)]),
  ],
  create: {
    roles: BUYER_ROLES,
    allow: ({ actor, record }) => mayStandAt(actor, record),
    prepare: admitWeighing,
    after: async ({ tx, actor, record }) => {
      await takeIn(tx, record);
      await completeCollections(tx, actor, record);
    },
  },
  actions: {
    void: {
      roles: BUYER_ROLES,
      once: true,
      audited: true,
      // A collector who was reassigned while offline no longer sees what they voided.
      reaches: (weighing, actor) => weighing.weigherId === actor.id && actor.role === 'collector',
      prepare: ({ actor, before, refs: { growerId: grower } }) => {
        const isAnother = grower && grower.id !== before.growerId;
        if (isAnother && !worksAt(actor, { id: grower.centerId, factoryId: grower.factoryId })) {
          throw new Problem('grower_not_yours', { field: 'growerId' });
        }
      },
      after: async ({ tx, record, spawned }) => {
        await revise(tx, record);
        if (spawned) await takeIn(tx, spawned);
      },
    },
    accept: {
      roles: OFFICE_ROLES,
      once: true,
      audited: true,
      allow: ({ actor, before }) => mayAccept(actor, before),
      after: ({ tx, record }) => revise(tx, record),
    },
  },
});
