import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planOf } from '../routePlan.js';

const date = '2027-01-06';
const GROWERS = ['g1', 'g2', 'g3', 'g4'];
const center = { id: 'c', contacts: [{ id: 'anil' }, { id: 'bandu' }] };
const notices = GROWERS.map((growerId) => ({ date, centerId: 'c', growerId, kg: 10 }));

const planFor = (collectorId, plans) => {
  const routes = plans.map((plan, index) => ({ id: `r${index}`, date, centerId: 'c', ...plan }));
  return planOf({ date, center, collectorId }, { routes, requests: [], notices });
};

test('whatever routes were saved, and for whom, every expected grower is on some collector’s list', () => {
  const plan = fc.record({
    collectorId: fc.constantFrom('anil', 'bandu', 'one who left', null),
    stopIds: fc.shuffledSubarray(GROWERS),
  });
  const property = fc.property(fc.array(plan, { maxLength: 4 }), (plans) => {
    const listed = center.contacts
      .map(({ id }) => planFor(id, plans))
      .flatMap(({ saved, unplanned }) => [...saved, ...unplanned]);
    assert.deepEqual(new Set(listed.map(({ id }) => id)), new Set(GROWERS));
  });
  fc.assert(property, { seed: 7 });
});

test('an expected grower can be taken off a route only once another route has them', () => {
  const { saved } = planFor('anil', [
    { collectorId: 'anil', stopIds: ['g1', 'g2', 'unexpected'] },
    { collectorId: 'bandu', stopIds: ['g2'] },
  ]);
  assert.deepEqual(
    saved.filter(({ isRemovable }) => isRemovable).map(({ id }) => id),
    ['g2', 'unexpected'],
  );
});
