import { latestPosition, watchLocation } from '../../src/services/location';
import { RECEIPT_ROLL, html, printPage } from '../../src/services/print';
import { location } from '../support/native/location';
import { printer } from '../support/native/printer';

afterEach(() => jest.restoreAllMocks());

test('the position is the latest accurate fix: never 0,0, never rough and never old', () => {
  const fixes = [];
  const stop = watchLocation({ onFix: ({ accuracy }) => fixes.push(accuracy) });
  location.fix(0, 0);
  expect(latestPosition()).toBeNull();
  location.fix(6.682812, 80.399201, 8);
  location.fix(7, 81, 2000);
  expect([latestPosition(), fixes]).toEqual([{ lat: 6.68281, lng: 80.3992 }, [8, 2000]]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 121_000);
  expect(latestPosition()).toBeNull();
  stop();
});

test('screens share one watch, which ends with the last, and all hear of a refusal', () => {
  const onProblem = jest.fn();
  const stopFirst = watchLocation();
  location.deny();
  const stopSecond = watchLocation({ onProblem });
  expect(onProblem.mock.calls[0][0].code).toBe('location_denied');
  stopFirst();
  expect(location.isWatching()).toBe(true);
  stopSecond();
  expect(location.isWatching()).toBe(false);
});

test('a page is printed 58 mm wide with a user’s text kept as text', async () => {
  const body = html`<p>${['<b>නිමල්</b>', html`<br />`]}</p>`;
  await printPage({ title: 'A & B', language: 'si', paper: RECEIPT_ROLL, body });
  const [{ html: page, width }] = printer.pages;
  expect(page).toContain('<p>&#60;b&#62;නිමල්&#60;/b&#62;<br /></p>');
  expect(width).toBe(164);
  expect(JSON.stringify(printer.shared)).toContain('file:///cache/page1.pdf');
});
