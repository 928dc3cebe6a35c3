import { anyObject } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import centers from '../../domain/records/centers.js';
import { isGrower, OFFICE_ROLES } from '../../domain/roles.js';
import { sameValue } from '../../domain/sameValue.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const staffOf = (center) =>
  center && !center.deleted ? [center.dealerId, ...center.collectorIds].filter(Boolean) : [];

const leavers = (before, center) => staffOf(before).filter((id) => !staffOf(center).includes(id));

/** An admin staffs any centre. A dealer picks the collectors of their own, and cannot give it away. */
const mayStaff = ({ actor, record, before }) => {
  if (actor.isAdmin) return true;
  if (actor.role === 'dealer')
    return (before ?? record).dealerId === actor.id && record.dealerId === actor.id;
  return sameValue(staffOf(before), staffOf(record));
};

const staffMember = async (tx, center, id, field, roles) => {
  const user = await tx.get('users', id);
  if (
    user?.factoryId !== center.factoryId ||
    user.status === 'pending' ||
    !roles.includes(user.role)
  ) {
    throw new Problem('not_factory_staff', { field });
  }
  return user;
};

/** The names that a centre carries for its growers, who should not hand leaf to the suspended. */
export const describeCenter = async ({ tx, record }) => {
  const staff = [];
  if (record.dealerId)
    staff.push(await staffMember(tx, record, record.dealerId, 'dealerId', ['dealer']));
  for (const id of record.collectorIds.filter((other) => other !== record.dealerId)) {
    staff.push(await staffMember(tx, record, id, 'collectorIds', ['collector', 'dealer']));
  }
  const contacts = staff
    .filter(({ status }) => status === 'active')
    .map(({ id, name, phone, role }) => ({ id, name, phone, role }));
  return { contacts, factoryName: (await tx.get('factories', record.factoryId)).name };
};

const passOnStaffing = async ({ tx, record, before }) => {
  for (const id of new Set([...staffOf(before), ...staffOf(record)])) {
    const centerIds = new Set((await tx.get('users', id)).centerIds);
    if (staffOf(record).includes(id)) centerIds.add(record.id);
    else centerIds.delete(record.id);
    await tx.update('users', id, { centerIds: [...centerIds] });
  }
  if (before && before.dealerId !== record.dealerId) {
    for (const { id } of await tx.find('growers', { centerId: record.id })) {
      await tx.update('growers', id, { dealerId: record.dealerId });
    }
  }
};

const save = {
  roles: OFFICE_ROLES,
  allow: mayStaff,
  prepare: describeCenter,
  after: passOnStaffing,
  audited: true,
};

export default defineResource(centers, {
  // When each former collector or dealer left: their queued weighings still come in.
  internal: { departures: anyObject({ initial: {} }) },
  stamp: (center, before, now) => ({
    departures: {
      ...center.departures,
      ...Object.fromEntries(leavers(before, center).map((id) => [id, now])),
    },
  }),
  audience: ({ id, factoryId, district }) => [
    channel.center(id),
    channel.factory(factoryId),
    channel.centerGrowers(id),
    channel.districtGrowers(district),
  ],
  conceal: (center, actor) =>
    isGrower(actor) &&
    actor.grower.centerId !== center.id && { contacts: [], collectorIds: [], dealerId: null },
  create: save,
  update: save,
  delete: {
    ...save,
    allow: ({ actor, before }) => actor.isAdmin || before.dealerId === actor.id,
    prepare: async ({ tx, record }) => {
      if (await tx.findOne('growers', { centerId: record.id }))
        throw new Problem('center_not_empty');
    },
  },
});
