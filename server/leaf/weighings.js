import weighings, { isOwnThatDay, mayAccept } from '../../domain/records/weighings.js';
import { BUYER_ROLES, OFFICE_ROLES } from '../../domain/roles.js';
import { linkBags, relinkBags } from '../bags/steps.js';
import { redateQueries } from '../leafBook/weighingQueries.js';
import completeCollections from '../requests/completeCollections.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import admitWeighing, { admitBareVoid, admitReplacement } from './admitWeighing.js';
import { enterWeighing, reenterWeighing } from './leafEntries.js';

const mayStandAt = (actor, { stage }) => stage === 'farm_gate' || actor.role === 'factory';

const takeIn = async (tx, actor, weighing) => {
  enterWeighing(tx, weighing);
  await linkBags(tx, weighing);
  await completeCollections(tx, actor, weighing);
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
    after: ({ tx, actor, record }) => takeIn(tx, actor, record),
  },
  actions: {
    void: {
      roles: BUYER_ROLES,
      once: true,
      audited: true,
      // A weigher who was reassigned or suspended while offline no longer sees what they voided.
      reaches: (weighing, actor) => weighing.weigherId === actor.id,
      allow: ({ tx, actor, before, madeAt }) =>
        tx.resources.weighings.isVisible(before, actor) || isOwnThatDay(actor, before, madeAt),
      prepare: async (context) => {
        if (context.spawned) Object.assign(context.spawned, await admitReplacement(context));
        else admitBareVoid(context);
      },
      after: async ({ tx, actor, record, spawned }) => {
        await revise(tx, record);
        if (spawned) await takeIn(tx, actor, spawned);
      },
    },
    accept: {
      roles: OFFICE_ROLES,
      once: true,
      audited: true,
      allow: ({ actor, before }) => mayAccept(actor, before),
      after: async ({ tx, record, before }) => {
        await revise(tx, record);
        if (record.at !== before.at) await redateQueries(tx, record);
      },
    },
  },
});
