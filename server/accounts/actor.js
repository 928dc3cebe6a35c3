import Problem from '../../domain/Problem.js';
import channel from '../store/channel.js';

const staffChannels = ({ factoryId }) => [
  channel.factoryStaff(factoryId),
  channel.factoryCircle(factoryId),
];

// A first download reads these in order, so what today's work needs comes first.
const CHANNELS_BY_ROLE = {
  grower: (user, grower) => [
    channel.grower(grower.id),
    channel.centerGrowers(grower.centerId),
    ...grower.factoryIds.map(channel.factoryCircle),
    ...[grower.district, ...grower.landDistricts].map(channel.districtGrowers),
  ],
  collector: (user) => [
    ...staffChannels(user),
    ...user.centerIds.map(channel.center),
    ...user.centerIds.map(channel.centerHistory),
  ],
  dealer: (user) => [
    ...CHANNELS_BY_ROLE.collector(user),
    ...user.centerIds.map(channel.centerDealer),
  ],
  factory: (user) => [
    ...staffChannels(user),
    ...(user.isAdmin
      ? [channel.factoryAdmins(user.factoryId), channel.districtAdmins(user.district)]
      : []),
    channel.factory(user.factoryId),
    channel.factoryHistory(user.factoryId),
  ],
  inspector: (user) => user.districts.map(channel.districtInspectors),
  provider: () => [],
};

const channelsOf = (user, grower) =>
  user.status === 'active'
    ? [channel.user(user.id), ...CHANNELS_BY_ROLE[user.role](user, grower)]
    : [];

// A batch asks for its author before each change; a changed record is a new object.
const actors = new WeakMap();

/** An account as it stands now: its record, its `grower` record if any, and its `channels`. */
export const loadActor = async (reader, userId) => {
  const user = await reader.get('users', userId);
  const grower = await reader.get('growers', user.growerId);
  if (!actors.has(user) || actors.get(user).grower !== grower) {
    actors.set(user, {
      ...user,
      grower,
      channels: new Set(channelsOf(user, grower).filter(Boolean)),
    });
  }
  return actors.get(user);
};

export const requireActive = ({ status }) => {
  if (status === 'pending') throw new Problem('account_pending');
  if (status === 'suspended') throw new Problem('account_suspended');
};
