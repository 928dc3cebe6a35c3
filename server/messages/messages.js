import { notAfter } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import messages, { ADVISER_ROLES, threadIdOf } from '../../domain/records/messages.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const mayTalk = async (tx, grower, other) => {
  const reaches = (districts) =>
    [grower.district, ...grower.landDistricts].some((one) => districts.includes(one));
  if (other.role === 'inspector') return reaches(other.districts);
  if (other.role !== 'provider') return false;
  const services = await tx.find('services', { providerId: other.id });
  return (
    services.some(({ areas }) => reaches(areas)) ||
    Boolean(await tx.findOne('requests', { growerId: grower.id, targetId: other.id }))
  );
};

const address = async ({ tx, actor, record, clockWrong }) => {
  const grower = await tx.get('growers', record.growerId);
  const other = await tx.get('users', record.otherId);
  const isOpen =
    grower?.userId &&
    other?.status === 'active' &&
    [grower.userId, other.id].includes(actor.id) &&
    (await mayTalk(tx, grower, other));
  if (!isOpen) throw new Problem('thread_closed');
  return {
    growerId: grower.id,
    growerName: grower.name,
    otherName: other.name,
    otherRole: other.role,
    // A wrong clock must not put a message out of order for good.
    at: clockWrong ? tx.now : notAfter(record.at, tx.now),
  };
};

const roles = ['grower', ...ADVISER_ROLES];

export default defineResource(messages, {
  // The thread follows its grower through a merge.
  stamp: (message) => ({ threadId: threadIdOf(message) }),
  audience: ({ growerId, otherId }) => [channel.grower(growerId), channel.user(otherId)],
  create: { roles, prepare: address },
  actions: { read: { roles } },
});
