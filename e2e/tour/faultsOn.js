import axe from 'axe-core';
import inspectPage from './inspectPage.js';
import wordingFaults from './wordingFaults.js';

const FURTHER_LOOKS = 10;

const accessFaults = async (page) => {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, help, nodes }) =>
        `${id}: ${help}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    );
};

/** Everything wrong with what a page shows now. `typed` is the names that may stay in English. */
export default async (page, { language, typed = [], access = true }) => {
  let { faults, texts } = await page.evaluate(inspectPage);
  // A list measures its rows after drawing them, so a fault counts only if it stays.
  for (let look = 0; look < FURTHER_LOOKS && faults.length > 0; look += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    ({ faults, texts } = await page.evaluate(inspectPage));
  }
  return [
    ...faults,
    ...wordingFaults(texts, language, typed),
    ...(access ? await accessFaults(page) : []),
  ];
};
