import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepsByBag, UNUSED, withUnsentSteps } from '../bagSteps.js';
import { monthlyTotals } from '../leafBook.js';
import lorriesOf, { lorryDayOf } from '../lorries.js';

const weighing = (id, hour, fields) => ({
  id,
  at: `2026-03-10T${hour}:00:00.000Z`,
  stage: 'farm_gate',
  collectorId: 'nimal',
  grossKg: 21,
  bagCount: 1,
  tarePerBagKg: 1,
  deductionPct: 10,
  bagIds: [],
  ...fields,
});
const CHECK = { stage: 'factory_gate', check: true, deductionPct: 0 };

test('a month keeps verified, unconfirmed and own leaf apart, and leaves out voids', () => {
  const entry = (date, kg, fields) => ({ date, kg, source: 'weighing', ...fields });
  const entries = [
    entry('2025-12-31', 0.1),
    entry('2025-12-01', 0.2),
    entry('2026-01-01', 5, { review: 'clock' }),
    entry('2026-01-02', 7, { source: 'self' }),
    entry('2026-01-03', 9, { voided: true }),
  ];
  assert.deepEqual(monthlyTotals(entries, '2026-01', 2), [
    { month: '2025-12', verified: 0.3, unconfirmed: 0, own: 0 },
    { month: '2026-01', verified: 0, unconfirmed: 5, own: 7 },
  ]);
});

test('a lorry leaves out voids and direct deliveries, and a refilled bag is awaited again', () => {
  const [lorry, ...others] = lorriesOf([
    weighing('morning', '03', { bagIds: ['bag'] }),
    weighing('check', '05', { ...CHECK, grossKg: 20.6, bagIds: ['bag'] }),
    weighing('afternoon', '09', { bagIds: ['bag'] }),
    weighing('mistake', '09', { voided: true }),
    weighing('direct', '09', { stage: 'factory_gate', collectorId: 'clerk' }),
  ]);
  assert.deepEqual(others, []);
  assert.deepEqual(
    [lorry.field.kg, lorry.gate.kg, lorry.differenceKg, lorry.bagsAway, lorry.unscannedBagIds],
    [40, 19.6, -20.4, 1, ['bag']],
  );
});

test('a check that is ahead of its field weighings shows no difference yet', () => {
  assert.equal(lorriesOf([weighing('check', '05', CHECK)])[0].differenceKg, null);
});

test('a lorry that reaches the gate after midnight is compared with the day that it was loaded', () => {
  const made = (time, fields) => ({
    ...weighing(time, '03', fields),
    at: new Date(`2027-01-${time}:00+05:30`).toISOString(),
  });
  const evening = [made('05T18:00'), made('05T19:00')];
  const dayIn = (others, check) => lorryDayOf(check, [...others, check]);
  const late = made('06T00:30', CHECK);

  assert.equal(dayIn(evening, late), '2027-01-05');
  assert.equal(dayIn([...evening, made('05T23:55', CHECK)], late), '2027-01-05');
  assert.equal(
    dayIn([...evening, made('05T00:30', { ...CHECK, bagCount: 2 })], late),
    '2027-01-05',
  );
  assert.equal(dayIn([...evening, made('06T08:00')], late), '2027-01-05');

  assert.equal(dayIn(evening, made('06T09:00', CHECK)), '2027-01-06');
  assert.equal(dayIn(evening, { ...late, bagCount: 3 }), '2027-01-06');
  assert.equal(dayIn(evening, { ...late, collectorId: 'another' }), '2027-01-06');
  assert.equal(dayIn([...evening, made('06T00:10')], late), '2027-01-06');
  assert.equal(
    dayIn([...evening, made('05T20:00', { ...CHECK, bagCount: 2 })], late),
    '2027-01-06',
  );
});

test('a phone moves a bag by its unsent weighings and voids', () => {
  const after = (bag, unsent) => withUnsentSteps(bag, stepsByBag([unsent], []).get('bag'));
  const fill = weighing('fill', '03', { bagIds: ['bag'] });
  const check = weighing('check', '05', { ...CHECK, bagIds: ['bag'] });
  const filled = after(UNUSED, fill);
  const received = after(filled, check);
  assert.deepEqual(
    [filled.status, received.status, received.weighingId],
    ['filled', 'received', 'fill'],
  );
  assert.equal(after(received, { ...fill, id: 'earlier' }).status, 'received');
  assert.equal(after(filled, { ...fill, voided: true }).status, 'empty');
  assert.equal(after(received, { ...check, voided: true }).status, 'filled');
});
