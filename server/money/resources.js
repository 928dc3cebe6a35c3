import Problem from '../../domain/Problem.js';
import budgets from '../../domain/records/budgets.js';
import expenses from '../../domain/records/expenses.js';
import income from '../../domain/records/income.js';
import payoutRuns from '../../domain/records/payoutRuns.js';
import payouts from '../../domain/records/payouts.js';
import prices, { requireUnlocked } from '../../domain/records/prices.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const growersOwn = { roles: ['grower'] };

const privateBook = {
  audience: ({ growerId }) => [channel.grower(growerId)],
  create: growersOwn,
  update: growersOwn,
  delete: growersOwn,
};

/** Refuses a second record for an owner's month, and names the amount of the first. */
const onePerMonth =
  (kind, owner, amount, code) =>
  async ({ tx, record }) => {
    const first = await tx.findOne(kind, { [owner]: record[owner], month: record.month });
    if (first) throw new Problem(code, { field: amount, amount: first[amount] });
  };

const onOwnLand = {
  ...growersOwn,
  prepare: ({ actor, refs: { landId: land } }) => {
    if (land && land.growerId !== actor.growerId)
      throw new Problem('reference_unknown', { field: 'landId' });
  },
};

const payer = { roles: ['factory'], allow: ({ actor }) => actor.canPay, audited: true };
const dealer = { roles: ['dealer'] };

export default [
  defineResource(expenses, { ...privateBook, create: onOwnLand, update: onOwnLand }),
  defineResource(income, privateBook),
  defineResource(prices, {
    audience: ({ factoryId }) => [channel.factoryCircle(factoryId)],
    create: { ...payer, prepare: onePerMonth('prices', 'factoryId', 'pricePerKg', 'price_exists') },
    update: payer,
    delete: { ...payer, prepare: ({ before }) => requireUnlocked(before) },
  }),
  defineResource(budgets, {
    audience: ({ dealerId }) => [channel.user(dealerId)],
    create: {
      ...dealer,
      prepare: onePerMonth('budgets', 'dealerId', 'amountLkr', 'budget_exists'),
    },
    update: dealer,
    delete: dealer,
  }),
  defineResource(payoutRuns, { audience: ({ factoryId }) => [channel.factory(factoryId)] }),
  defineResource(payouts, {
    audience: ({ growerId, centerId, factoryId }) => [
      channel.grower(growerId),
      channel.centerDealer(centerId),
      channel.factoryHistory(factoryId),
    ],
    // With no roles, so that a phone's queue cannot make one.
    create: { hasOwnRoute: true },
  }),
];
