import { text } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import users, { isApplicant, isApprover } from '../../domain/records/users.js';
import { isBuyer, ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';
import { dropCodes } from './codes.js';
import passOnAccount from './passOnAccount.js';

/** Who may approve an applicant, which is exactly who sees them. */
const approvers = ({ role, district, factoryId }) => [
  channel.districtInspectors(district),
  role !== 'inspector' &&
    (factoryId ? channel.factoryAdmins(factoryId) : channel.districtAdmins(district)),
];

const othersWhoSee = (user) => {
  if (user.status === 'pending') return isApplicant(user) ? approvers(user) : [];
  if (isBuyer(user)) return [channel.factoryStaff(user.factoryId)];
  return user.status === 'active' ? user.districts.map(channel.districtGrowers) : [];
};

const answer = {
  roles: ['factory', 'inspector'],
  allow: ({ actor }) => isApprover(actor),
  audited: true,
};

const manage = {
  roles: ['factory'],
  allow: ({ actor, before }) => actor.isAdmin && before.factoryId === actor.factoryId,
  audited: true,
  after: passOnAccount,
};

const keepAnAdmin = async ({ tx, record: { id, factoryId, isAdmin } }) => {
  if (isAdmin) return;
  const admins = await tx.find('users', { factoryId, isAdmin: true, status: 'active' });
  if (admins.every((admin) => admin.id === id)) throw new Problem('last_admin');
};

export default defineResource(users, {
  internal: { passwordHash: text() },
  audience: (user) => [channel.user(user.id), ...othersWhoSee(user)].filter(Boolean),
  conceal: (user, actor) => user.id !== actor.id && { passwordResetAt: null },
  update: {
    roles: ROLES,
    allow: ({ actor, record }) => record.id === actor.id,
    after: passOnAccount,
  },
  actions: {
    approve: answer,
    decline: answer,
    grant: {
      ...manage,
      prepare: keepAnAdmin,
      after: ({ tx, record }) =>
        !record.isAdmin && dropCodes(tx, { purpose: 'reset', issuerId: record.id }),
    },
    suspend: manage,
    reinstate: manage,
  },
});
