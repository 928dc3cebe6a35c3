import { generatePayouts } from './runs.js';

const PRICES = { factory: [192.5, 196, 198.75], factoryB: [190, 194.25, 197] };

/** Every past month is priced, and all but the last are paid. */
export default async ({ tx, actor, create, pastMonths }) => {
  for (const [account, prices] of Object.entries(PRICES)) {
    for (const [index, month] of pastMonths.entries()) {
      await create(account, 'prices', { month, pricePerKg: prices[index] });
      if (month !== pastMonths.at(-1)) await generatePayouts(tx, await actor(account), { month });
    }
  }
  for (const [index, month] of pastMonths.slice(0, -1).entries()) {
    await create('dealer', 'budgets', { month, amountLkr: 150_000 });
    const enter = (kind, day, fields) =>
      create('grower', kind, { date: `${month}-${day}`, ...fields });
    await enter('expenses', '10', { category: 'plucking', amountLkr: 4200 + index * 300 });
    await enter('expenses', '18', { category: index ? 'weed' : 'fertilizer', amountLkr: 3150 });
    await enter('income', '22', { type: 'other', amountLkr: 2400, source: 'Pepper' });
  }
};
