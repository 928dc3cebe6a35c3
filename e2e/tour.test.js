import assert from 'node:assert/strict';
import { test } from 'node:test';
import startWorld from './support/startWorld.js';
import faultsOn from './tour/faultsOn.js';
import planTour from './tour/planTour.js';

const SMALL_PHONE = { width: 320, height: 640 };
const ENLARGED = { ...SMALL_PHONE, textScale: 1.5 };

test('every screen holds up for each role and language', { concurrency: 2 }, async (tour) => {
  const { server, open } = await startWorld(tour);
  const { legs, unopened } = await planTour(server);
  assert.ok(legs.length > 0, 'no screen matches TOUR_SCREEN, TOUR_ROLE and TOUR_LANGUAGE');
  assert.deepEqual(unopened, [], 'no demo account may open these screens');

  const inspect = async (visitor, { language, typed, isFirstLanguage }) => {
    // Roles, names and colours are the same in every language, and axe is slow.
    const usual = await faultsOn(visitor.page, { language, typed, access: isFirstLanguage });
    await visitor.resize(ENLARGED);
    const enlarged = await faultsOn(visitor.page, { language, typed, access: false });
    await visitor.resize(SMALL_PHONE);
    const further = enlarged.filter((fault) => !usual.includes(fault));
    return [...usual, ...further.map((fault) => `with large text, ${fault}`)];
  };

  await Promise.all(
    legs.map((leg) =>
      tour.test(`${leg.audience} in ${leg.language}`, async () => {
        const faults = await leg.walk({ open, size: SMALL_PHONE }, (visitor) =>
          inspect(visitor, leg),
        );
        assert.ok(faults.length === 0, `\n${faults.join('\n')}`);
      }),
    ),
  );
});
