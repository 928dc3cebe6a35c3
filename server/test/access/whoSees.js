/*
 * Who may read each record, written by hand with nothing from the server's channels.
 * A rule takes a stored record and a reader from `readerOf`.
 */

/** An active account's place in the world, worked out from `all` the stored records by kind. */
export const readerOf = (id, all) => {
  const user = all.users.find((one) => one.id === id);
  const grower = all.growers.find(({ userId }) => userId === id);
  const isGrowers = ({ growerId }) => growerId === grower.id;
  const isAt = (center) =>
    user.role === 'factory'
      ? center.factoryId === user.factoryId
      : [center.dealerId, ...center.collectorIds].includes(id);
  return {
    ...user,
    grower,
    centers: all.centers.filter(isAt).map((center) => center.id),
    homes: grower ? [grower, ...all.lands.filter(isGrowers)].map(({ district }) => district) : [],
    factories: grower
      ? [grower, ...all.weighings.filter(isGrowers)].map(({ factoryId }) => factoryId)
      : [user.factoryId],
  };
};

const isOwn = ({ growerId }, me) => growerId === me.grower?.id;
const isOfFactory = ({ factoryId }, me) => Boolean(factoryId) && factoryId === me.factoryId;
const isForOffice = (record, me) => me.role === 'factory' && isOfFactory(record, me);
const isAtCenter = (record, me) => me.centers.includes(record.centerId) || isForOffice(record, me);
const isOwnOrAtCenter = (record, me) => isOwn(record, me) || isAtCenter(record, me);
const isOwnOrOffices = (record, me) =>
  isOwn(record, me) || (me.role !== 'collector' && isAtCenter(record, me));
const inspects = ({ district }, me) => me.role === 'inspector' && me.districts.includes(district);
const provides = ({ providerId }, me) => providerId === me.id;

const mayApprove = (user, me) =>
  inspects(user, me) ||
  (me.isAdmin &&
    user.role !== 'inspector' &&
    (user.factoryId ? isOfFactory(user, me) : user.district === me.district));

const seesAccount = (user, me) => {
  if (user.id === me.id) return true;
  if (user.status === 'pending') return !user.declinedAt && mayApprove(user, me);
  if (user.role !== 'inspector') return isOfFactory(user, me);
  return user.status === 'active' && user.districts.some((one) => me.homes.includes(one));
};

const REQUEST_TARGETS = {
  collection: (request, me) => isAtCenter({ ...request, centerId: request.targetId }, me),
  subsidy: inspects,
  service: ({ targetId }, me) => targetId === me.id,
};

export const WHO_SEES = {
  users: seesAccount,
  factories: (factory, me) => me.factories.includes(factory.id) || inspects(factory, me),
  centers: ({ id, district }, me) =>
    me.centers.includes(id) || me.grower?.centerId === id || me.homes.includes(district),
  growers: (grower, me) => grower.userId === me.id || isAtCenter(grower, me),
  joinRequests: isOwnOrOffices,
  weighings: (weighing, me) =>
    isOwnOrAtCenter(weighing, me) || (weighing.check && weighing.collectorId === me.id),
  leafEntries: isOwn,
  weighingQueries: isOwnOrAtCenter,
  bags: (bag, me) => (bag.centerId ? isAtCenter(bag, me) : isOfFactory(bag, me)),
  bagEmptyings: (emptying, me) =>
    emptying.authorId === me.id ||
    isForOffice(emptying, me) ||
    emptying.centerIds.some((id) => me.centers.includes(id)),
  lands: (land, me) => isOwn(land, me) || (land.verification !== 'draft' && inspects(land, me)),
  inspections: (inspection, me) => isOwn(inspection, me) || inspects(inspection, me),
  businesses: provides,
  services: (service, me) =>
    provides(service, me) || service.areas.some((area) => me.homes.includes(area)),
  ratings: (rating, me) => isOwn(rating, me) || provides(rating, me),
  requests: (request, me) => isOwn(request, me) || REQUEST_TARGETS[request.kind](request, me),
  availability: isOwnOrAtCenter,
  routes: isAtCenter,
  expenses: isOwn,
  income: isOwn,
  prices: ({ factoryId }, me) => me.factories.includes(factoryId),
  budgets: ({ dealerId }, me) => dealerId === me.id,
  payoutRuns: isForOffice,
  payouts: isOwnOrOffices,
  messages: (message, me) => isOwn(message, me) || message.otherId === me.id,
};
