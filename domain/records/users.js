import {
  choice,
  derived,
  district,
  flag,
  identifier,
  instant,
  list,
  phone,
  ref,
  text,
} from '../fields.js';
import LANGUAGES from '../languages.js';
import Problem from '../Problem.js';
import { isBuyer, ROLES } from '../roles.js';

export const isApplicant = (account) => account.status === 'pending' && !account.declinedAt;

/** Whether an account may answer applications. Each sees only those that are theirs to answer. */
export const isApprover = (account) => account.role === 'inspector' || account.isAdmin;

const requireApplicant = (account) => {
  if (!isApplicant(account)) throw new Problem('not_waiting');
};

/** A buyer who named no factory joins the approving admin's, or the one that an inspector names. */
const placeOf = (applicant, approver, named) => {
  if (!isBuyer(applicant) || applicant.factoryId) return {};
  if (approver.isAdmin) return { factoryId: approver.factoryId, district: approver.district };
  if (!named) throw new Problem('required', { field: 'factoryId' });
  return { factoryId: named.id, district: named.district };
};

const setStatus = (status) => ({
  fields: {},
  apply: (account, values, { user }) => {
    if (account.id === user?.id) throw new Problem('not_oneself');
    if (account.status === 'pending') throw new Problem('not_approved');
    return { status };
  },
});

// A right that is left out stays as it is.
const right = flag({ optional: true, initial: null });

export default {
  name: 'users',
  fields: {
    name: text(),
    language: choice(LANGUAGES, { initial: 'en' }),
    phone: phone({ fixed: true }),
    role: choice(ROLES, { fixed: true }),
    district: district({ fixed: true }),
    ...derived({
      authId: identifier(),
      status: choice(['pending', 'active', 'suspended']),
      createdAt: instant(),
      growerId: identifier(),
      factoryId: identifier(),
      centerIds: list(identifier(), { max: 500 }),
      // Where an inspector works.
      districts: list(district(), { max: 25 }),
      isAdmin: flag(),
      // May set prices and generate payouts.
      canPay: flag(),
      // A declined account stays pending, out of the approvers' sight, until it applies again.
      declinedAt: instant(),
      passwordResetAt: instant(),
    }),
  },
  actions: {
    approve: {
      fields: { factoryId: ref('factories', { optional: true }) },
      apply: (account, values, { user, refs }) => {
        requireApplicant(account);
        return { status: 'active', ...placeOf(account, user, refs.factoryId) };
      },
    },
    decline: {
      fields: {},
      apply: (account, values, { now }) => {
        requireApplicant(account);
        return { declinedAt: now };
      },
    },
    grant: {
      fields: { isAdmin: right, canPay: right },
      apply: (account, { isAdmin, canPay }) => {
        if (account.role !== 'factory' || account.status === 'pending') {
          throw new Problem('rights_need_office');
        }
        return { isAdmin: isAdmin ?? account.isAdmin, canPay: canPay ?? account.canPay };
      },
    },
    suspend: setStatus('suspended'),
    reinstate: setStatus('active'),
  },
};
