/* `npm run screenshots`: the tour's pictures, as screenshots/SIZE/ROLE-SCREEN-LANGUAGE.png. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromRoot } from '../../scripts/root.js';
import startWorld from '../support/startWorld.js';
import planTour from './planTour.js';

const SIZES = {
  phone: { width: 360, height: 720 },
  desktop: { width: 1280, height: 800 },
  enlarged: { width: 320, height: 640, textScale: 1.5 },
};

const sizeNames = (process.env.TOUR_SIZE ?? 'phone,desktop').split(',');

test('pictures of every screen', { concurrency: 2 }, async (tour) => {
  const { server, open } = await startWorld(tour);
  const { legs } = await planTour(server);
  await Promise.all(
    legs.map(({ audience, language, walk }) =>
      tour.test(`${audience} in ${language}`, async () => {
        const faults = await walk({ open, size: SIZES[sizeNames[0]] }, async (visitor, label) => {
          for (const name of sizeNames) {
            await visitor.resize(SIZES[name]);
            const path = fromRoot(`screenshots/${name}/${audience}-${label}-${language}.png`);
            await visitor.page.screenshot({ path });
          }
        });
        assert.ok(faults.length === 0, `\n${faults.join('\n')}`);
      }),
    ),
  );
});
