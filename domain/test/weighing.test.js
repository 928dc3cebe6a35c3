import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '../decimal.js';
import { monthSoFarKg, receiptNumber, totalsOf } from '../receipt.js';
import { readTypedMeasure, typedMeasureOf, withBag } from '../typedMeasure.js';
import {
  deliveriesOf,
  doubtsAbout,
  latestWeighing,
  recentPeriods,
  rememberedMeasure,
} from '../weighingHabits.js';
import { weightSteps } from '../weight.js';

const FORM = {
  grossKg: '52',
  bagCount: '2',
  tarePerBagKg: '1',
  deductionPct: '5',
  grade: 'A',
  bagIds: [],
};

const weighing = (at, grossKg, rest) => {
  const { measure, steps } = readTypedMeasure({ ...FORM, grossKg: `${grossKg}` });
  const who = { growerId: 'nimal', factoryId: 'factory', weigherId: 'me', stage: 'farm_gate' };
  return { ...measure, netKg: steps.netKg, ...who, at: new Date(at).toISOString(), ...rest };
};

test('acceptance check 3: gross 52, 2 bags, tare 1 and 5% is 47.5 kg net', () => {
  assert.deepEqual(readTypedMeasure(FORM).steps, {
    tareKg: 2,
    leafKg: 50,
    deductionKg: 2.5,
    netKg: 47.5,
  });
});

test('net weight agrees with exact arithmetic, and a receipt’s lines add up', () => {
  const upTo = (max) => fc.integer({ min: 0, max });
  const large = fc.tuple(upTo(2_000_000), upTo(1000), upTo(1000), upTo(3000));
  // Whole kilograms and percentages land on an exact half far more often.
  const round = fc
    .tuple(upTo(60), upTo(4), upTo(2), upTo(30))
    .map(([gross, bags, tare, pct]) => [gross * 100, bags, tare * 100, pct * 100]);
  fc.assert(
    fc.property(fc.oneof(large, round), ([gross, bagCount, tare, pct]) => {
      fc.pre(gross > bagCount * tare);
      const millionths = BigInt(gross - bagCount * tare) * BigInt(10_000 - pct);
      const tenths = (millionths + 50_000n) / 100_000n;
      const steps = weightSteps({
        grossKg: gross / 100,
        bagCount,
        tarePerBagKg: tare / 100,
        deductionPct: pct / 100,
      });
      assert.equal(steps.netKg, Number(`${tenths / 10n}.${tenths % 10n}`));
      assert.equal(sumOf([steps.tareKg, steps.deductionKg, steps.netKg]), gross / 100);
    }),
    { seed: 2, numRuns: 5000, examples: [[[500, 2, 100, 500]]] },
  );
});

test('several readings add up exactly, and come back to the form as typed', () => {
  const { measure } = readTypedMeasure({ ...FORM, grossKg: '48.1+ 20.2+' });
  assert.deepEqual([measure.grossKg, measure.readingsKg], [68.3, [48.1, 20.2]]);
  assert.deepEqual(typedMeasureOf(measure), { ...FORM, grossKg: '48.1+20.2' });
});

test('bad input is a problem at its own field', () => {
  const cases = [
    ['grossKg', '', 'required'],
    ['grossKg', '47,5', 'not_a_number'],
    ['grossKg', '20+47,5', 'not_a_number'],
    ['grossKg', '20+-5', 'not_above_zero'],
    ['grossKg', '20+1.234', 'too_many_decimals'],
    ['grossKg', '2', 'net_not_positive'],
    ['grossKg', '2.04', 'net_not_positive'],
    ['bagCount', '1.5', 'not_whole'],
    ['tarePerBagKg', '', 'required'],
    ['deductionPct', '30.5', 'out_of_range'],
    ['deductionPct', '-1', 'out_of_range'],
  ];
  for (const [field, typed, code] of cases) {
    const { measure, problems } = readTypedMeasure({ ...FORM, [field]: typed });
    assert.deepEqual(
      [measure, Object.keys(problems), problems[field].code],
      [undefined, [field], code],
    );
  }
});

test('a bag is linked once, and more tags than bags raise the count', () => {
  const linked = ['a', 'a', 'b', 'c'].reduce(withBag, FORM);
  assert.deepEqual([linked.bagIds, linked.bagCount], [['a', 'b', 'c'], '3']);
  assert.equal(withBag(FORM, 'a').bagCount, '2');
});

test('the form remembers the grower’s bags and the weigher’s own tare, deduction and grade', () => {
  const history = [
    weighing('2027-01-02', 20, { growerId: 'merged', bagCount: 3 }),
    weighing('2027-01-03', 20, { growerId: 'other', deductionPct: 8, grade: 'B' }),
    weighing('2027-01-04', 20, { bagCount: 9, deductionPct: 30, voided: true }),
    weighing('2027-01-05', 20, { growerId: 'other', weigherId: 'colleague', deductionPct: 1 }),
    weighing('2027-01-30', 20, { growerId: 'other', deductionPct: 2 }),
  ];
  const deliveries = deliveriesOf({ id: 'nimal', formerIds: ['merged'] }, history);
  assert.deepEqual(rememberedMeasure(deliveries, latestWeighing(history, 'me', '2027-01-06')), {
    ...FORM,
    grossKg: '',
    bagCount: '3',
    deductionPct: '8',
    grade: 'B',
  });
  assert.equal(latestWeighing(history, 'newcomer', '2027-01-06').deductionPct, 1);
  assert.deepEqual(recentPeriods('2027-01-20'), ['2027-01', '2026-12-31', '2026-12-30']);
});

test('odd weights, near repeats and leaf already weighed in the field are questioned', () => {
  const usual = [
    weighing('2027-01-06T03:00Z', 22),
    weighing('2027-01-04', 20),
    weighing('2027-01-02', 25),
  ];
  const doubts = (at, kg, rest, past = usual) =>
    doubtsAbout(weighing(at, kg, rest), past).map(({ doubt }) => doubt);
  assert.deepEqual(doubts('2027-01-07', 35), []);
  assert.deepEqual(doubts('2027-01-07', 220), ['unusual']);
  assert.deepEqual(doubts('2027-01-07', 2.2), ['unusual']);
  assert.deepEqual(doubts('2027-01-06T03:09Z', 22.4), ['repeat']);
  assert.deepEqual(doubts('2027-01-06T03:11Z', 22), []);
  assert.deepEqual(doubts('2027-01-06T18:00Z', 22, { stage: 'factory_gate' }), ['inField']);
  assert.deepEqual(doubts('2027-01-06T19:00Z', 22, { stage: 'factory_gate' }), []);
  assert.deepEqual(doubts('2027-01-07', 235, {}, []), ['heavy']);
});

test('the month so far and the day’s totals count each kilogram once, by Colombo’s month', () => {
  const receipt = weighing('2027-01-06', 52);
  const all = [
    weighing('2026-12-31T18:29Z', 12),
    weighing('2026-12-31T18:30Z', 22),
    weighing('2027-01-02', 99, { voided: true }),
    weighing('2027-01-03', 99, { check: true, growerId: null }),
    weighing('2027-01-04', 12, { factoryId: 'another' }),
    receipt,
    weighing('2027-01-07', 12),
  ];
  assert.equal(monthSoFarKg(receipt, all), 66.5);
  assert.deepEqual(totalsOf(all), {
    count: 5,
    growerCount: 1,
    bagCount: 10,
    grossKg: 110,
    tareKg: 10,
    deductionKg: 5,
    netKg: 95,
  });
});

test('a month of one phone’s receipts all have different numbers', () => {
  const numbers = Array.from({ length: 20_000 }, (_, count) =>
    receiptNumber(`Zm9vYmFyYmF6cXV4${count.toString(36)}`),
  );
  assert.equal(new Set(numbers).size, numbers.length);
  assert.ok(numbers.every((number) => /^[0-9A-Z]{4}-[0-9A-Z]{4}$/.test(number)));
});
