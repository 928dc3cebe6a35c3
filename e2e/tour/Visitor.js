import { DEMO_PASSWORD } from '../../server/demo/accounts.js';
import { LANGUAGE_NAMES } from '../support/translations.js';

const PATIENCE_MS = 20_000;

const addressOf = (screen, params) => {
  const query = Object.entries(params).map(([name, value]) =>
    typeof value === 'string' ? [name, value] : [`${name}.json`, JSON.stringify(value)],
  );
  return `/?${new URLSearchParams([['screen', screen], ...query])}`;
};

/** Runs in the browser: true once nothing is loading and a few frames pass with no change. */
const isAtRest = async () => {
  const before = document.body.innerHTML;
  await document.fonts.ready;
  for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  const isBusy = [...document.querySelectorAll('[aria-busy=true]')].some((one) =>
    one.checkVisibility(),
  );
  return !isBusy && document.body.innerHTML === before;
};

/** One person in a browser of their own, who moves about by the address bar as anyone can. */
export default class Visitor {
  /** `phone` is one of startWorld's, still at the language screen. */
  constructor(phone) {
    const { page } = phone;
    this.phone = phone;
    this.page = page;
    this.requests = new Set();
    page.on('request', (request) => this.requests.add(request));
    page.on('requestfinished', (request) => this.requests.delete(request));
    page.on('requestfailed', (request) => this.requests.delete(request));
  }

  async settle() {
    const deadline = Date.now() + PATIENCE_MS;
    while (!(await this.page.evaluate(isAtRest)) || this.requests.size > 0) {
      if (Date.now() > deadline) throw new Error('it never finished loading');
    }
  }

  async arriveAt(screen) {
    await this.page.getByTestId(`screen-${screen}`).filter({ visible: true }).last().waitFor();
    await this.settle();
  }

  async chooseLanguage(language) {
    await this.page.getByRole('button', { name: LANGUAGE_NAMES[language] }).click();
    await this.arriveAt('SignIn');
  }

  async signIn({ phone, status }) {
    await this.page.locator('input[inputmode=tel]').fill(phone);
    await this.page.locator('input[type=password]').fill(DEMO_PASSWORD);
    await this.page.keyboard.press('Enter');
    await this.arriveAt(status === 'active' ? 'Home' : 'Waiting');
  }

  async visit(screen, params) {
    await this.page.evaluate(
      (address) => {
        window.history.pushState(null, '', address);
        window.dispatchEvent(new PopStateEvent('popstate'));
      },
      addressOf(screen, params),
    );
    await this.arriveAt(screen);
    if (await this.page.getByTestId('no-content').filter({ visible: true }).count()) {
      throw new Error('it showed no content: does its declaration need a `tour`?');
    }
  }

  /** Sets the window's size, and the text size as the browser's own setting does. */
  async resize({ width, height, textScale = 1 }) {
    const now = this.page.viewportSize();
    if (now.width !== width || now.height !== height)
      await this.page.setViewportSize({ width, height });
    await this.page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale * 100}%`;
    }, textScale);
    await this.settle();
  }

  /** The console errors since the last call. */
  takeErrors() {
    return this.phone.errors.splice(0).map((text) => `console error: ${text.slice(0, 300)}`);
  }

  close() {
    return this.phone.context.close();
  }
}
