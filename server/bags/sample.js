import { addDays, today } from '../../domain/calendar.js';

/** Yesterday's lorry: three bags filled, two of them received, and one of those emptied. */
export default async ({ users, growers, centers, create }) => {
  const at = (time) => `${addDays(today(), -1)}T${time}:00+05:30`;
  const bagIds = [];
  for (const label of ['KG-01', 'KG-02', 'KG-03', 'KG-04', 'KG-05']) {
    bagIds.push((await create('collector', 'bags', { label, centerId: centers.main.id })).id);
  }
  for (const [place, grossKg] of [21.5, 18, 23].entries()) {
    await create('collector', 'weighings', {
      growerId: growers.neighbours.at(-1 - place).id,
      at: at(`15:${place + 1}0`),
      grossKg,
      bagCount: 1,
      tarePerBagKg: 0.5,
      deductionPct: 2,
      bagIds: [bagIds[place]],
    });
  }
  await create('factory', 'weighings', {
    check: true,
    collectorId: users.collector.id,
    at: at('17:00'),
    grossKg: 39,
    bagCount: 2,
    tarePerBagKg: 0.5,
    bagIds: bagIds.slice(0, 2),
  });
  await create('factory', 'bagEmptyings', { at: at('17:20'), bagIds: bagIds.slice(0, 1) });
};
