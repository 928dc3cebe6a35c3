import { addMonths, thisMonth, today } from '../../domain/calendar.js';

const PLUCKING_DAYS = ['03', '10', '17', '24'];

const daysOf = (months) => months.flatMap((month) => PLUCKING_DAYS.map((day) => `${month}-${day}`));

export default async ({ growers, create }) => {
  const pastMonths = [-3, -2, -1].map((count) => addMonths(thisMonth(), count));
  const pastDays = daysOf(pastMonths);
  const recentDays = daysOf([thisMonth()]).filter((day) => day < today());

  const weigh = async (account, grower, days, place) => {
    for (const [round, day] of days.entries()) {
      const grossKg = 18 + ((place * 7 + round * 5) % 13) + (round % 2) / 2;
      await create(account, 'weighings', {
        growerId: grower.id,
        at: `${day}T14:${String(place * 7).padStart(2, '0')}:00+05:30`,
        grossKg,
        bagCount: grossKg > 24 ? 2 : 1,
        tarePerBagKg: 0.5,
        deductionPct: round % 3 === 0 ? 5 : 2,
        grade: round % 5 === 4 ? 'B' : 'A',
      });
    }
  };

  // The growers with accounts have nothing this month, so a newcomer's first weighing stands out.
  await weigh('collector', growers.main, pastDays, 0);
  await weigh('collectorB', growers.b, pastDays, 0);
  for (const [index, grower] of growers.neighbours.entries()) {
    await weigh('collector', grower, [...pastDays, ...recentDays], index + 1);
  }
  await create('grower', 'leafEntries', { date: pastDays.at(-1), kg: 6.5, grade: 'B' });
  return { pastMonths };
};
