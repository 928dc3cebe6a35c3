import { fromRoot } from '../../scripts/root.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../server/demo/accounts.js';
import { LANGUAGE_NAMES, translatorFor } from './translations.js';

export const PHONE = { viewport: { width: 360, height: 640 }, hasTouch: true };
const PATIENCE_MS = 30_000;

/** Chromium logs every refused or unanswered API call, which the app is meant to handle. */
const isFailedApiCall = (message) =>
  message.text().startsWith('Failed to load resource') &&
  !message.location().url.includes('/assets/');

const openTab = async ({ context, errors, t }) => {
  const page = await context.newPage();
  const inFront = page.locator(':not([aria-hidden=true] *)').filter({ visible: true });
  const byRole = (role) => (key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true });

  const phone = {
    context,
    page,
    errors,
    t,
    button: byRole('button'),
    tab: (name) => page.getByRole('tab', { name: t(`home.tabs.${name}`) }),
    field: (key, values) => page.getByLabel(t(key, values), { exact: true }).and(inFront),
    text: (key, values) => phone.showing(t(key, values)),
    /** Finds words that are not a translation, such as a name or a figure. */
    showing: (words) => page.getByText(words).and(inFront).first(),

    /** Takes a key of DEMO_ACCOUNTS, such as 'collector', or `{ phone, password }`. */
    async signIn(account) {
      const { phone: number, password = DEMO_PASSWORD } = DEMO_ACCOUNTS[account] ?? account;
      await phone.field('common.phone').fill(number);
      await phone.field('common.password').fill(password);
      await phone.button('entry.signIn').click();
      await page.getByTestId('screen-SignIn').waitFor({ state: 'detached' });
    },
    /** Waits until the app is stored in the browser, so that it can be reloaded with no signal. */
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);
    },
    /** Another tab of the same browser, with finders of its own. */
    openTab: () => openTab({ context, errors, t }),
    /** Waits until nothing is queued, by the cloud on the tabs, which stay mounted under any screen. */
    allSent: () => page.getByLabel(t('sync.state.done')).first().waitFor({ state: 'attached' }),
    goOnline: () => context.setOffline(false),
    /** Saves screenshots/NAME-LANGUAGE.png. */
    async screenshot(name) {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: fromRoot(`screenshots/${name}-${t.language}.png`) });
    },
  };

  await page.goto('/');
  return phone;
};

/**
 * One person's browser, at the app's first screen after choosing `language` (null stays on that
 * choice). Other options go to Playwright's context: `viewport`, `geolocation`, `permissions`...
 * The finders take a translation key and its values, and see only the screen in front.
 */
export default async (browser, url, { language = 'en', ...contextOptions }) => {
  const context = await browser.newContext({ ...PHONE, baseURL: url, ...contextOptions });
  context.setDefaultTimeout(PATIENCE_MS);
  const errors = [];
  context.on('weberror', (event) => errors.push(event.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isFailedApiCall(message)) errors.push(message.text());
  });

  const phone = await openTab({ context, errors, t: translatorFor(language ?? 'en') });
  if (language) await phone.page.getByRole('button', { name: LANGUAGE_NAMES[language] }).click();
  return phone;
};
