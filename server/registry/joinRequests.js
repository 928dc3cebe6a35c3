import Problem from '../../domain/Problem.js';
import joinRequests, { isUnanswered } from '../../domain/records/joinRequests.js';
import { OFFICE_ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { requireFreeBookNo } from './growers.js';

export const unansweredOf = (tx, growerId) =>
  tx.find('joinRequests', { growerId, status: 'pending' });

const checkAsking = async ({ tx, actor: { grower }, record }) => {
  if (grower.centerId === record.centerId) throw new Problem('already_member');
  if ((await unansweredOf(tx, grower.id)).length > 0) throw new Problem('already_asked');
};

const checkAccepting = async ({ tx, record }) => {
  if (!(await tx.get('centers', record.centerId))) throw new Problem('not_found');
  await requireFreeBookNo(tx, { ...record, id: record.growerId });
};

const admit = async ({ tx, record: { growerId, centerId, leafBookNo } }) => {
  const { factoryId, dealerId } = await tx.get('centers', centerId);
  const grower = await tx.get('growers', growerId);
  const nfcTagUid = grower.factoryId === factoryId ? grower.nfcTagUid : null;
  await tx.update('growers', growerId, { centerId, factoryId, dealerId, leafBookNo, nfcTagUid });
};

export default defineResource(joinRequests, {
  audience: ({ growerId, centerId, factoryId }) => [
    channel.grower(growerId),
    channel.centerDealer(centerId),
    channel.factory(factoryId),
  ],
  create: { roles: ['grower'], prepare: checkAsking },
  delete: {
    roles: ['grower'],
    prepare: ({ before }) => {
      if (!isUnanswered(before)) throw new Problem('join_answered');
    },
  },
  actions: {
    accept: {
      roles: OFFICE_ROLES,
      once: true,
      audited: true,
      prepare: checkAccepting,
      after: admit,
    },
    decline: { roles: OFFICE_ROLES, once: true, audited: true },
  },
});
