import assert from 'node:assert/strict';
import { test } from 'node:test';
import jsQR from 'jsqr';
import { growerCode } from '../domain/codes.js';
import { inSheet } from './support/forms.js';
import startWorld from './support/startWorld.js';
import { translatorFor } from './support/translations.js';

/** What a scanner reads from an element, as it is drawn. */
const scan = async (page, element) => {
  const png = (await element.screenshot()).toString('base64');
  const { data, width, height } = await page.evaluate(async (encoded) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${encoded}` });
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const pixels = context.getImageData(0, 0, image.width, image.height);
    return { data: [...pixels.data], width: image.width, height: image.height };
  }, png);
  return jsQR(Uint8ClampedArray.from(data), width, height)?.data;
};

const taken = ({ t }, number, free) =>
  t.problem({ code: 'book_number_taken', params: { number, free } });

test('a dealer registers offline, is warned, and corrects what the server refuses', async (t) => {
  const { server, open } = await startWorld(t);
  const dealer = await open({ as: 'dealer' });
  await dealer.tab('Growers').click();
  await dealer.showing('Kamala Herath').waitFor();
  await dealer.goOffline();

  await dealer.button('registry.add').click();
  assert.equal(await dealer.field('registry.bookNo').inputValue(), '0109');
  await dealer.field('common.name').fill('H. M. Herath Kamala');
  await dealer.text('registry.form.mayExist').waitFor();
  await dealer.field('registry.bookNo').fill('102');
  await dealer.button('common.save').click();
  await dealer.showing(taken(dealer, '102', '109')).waitFor();

  // This number is at a centre that the dealer cannot see.
  await dealer.field('registry.bookNo').fill('0201');
  await dealer.button('common.save').click();
  await inSheet(dealer, 'registry.form.registerAnyway').click();
  await dealer.text('shared.sync.waiting').waitFor();
  await dealer.goOnline();

  await dealer.showing(taken(dealer, '0201', '0202')).waitFor();
  await dealer.button('common.edit').click();
  await dealer.field('registry.bookNo').fill('0202');
  await dealer.button('common.save').click();
  await dealer.text('scanning.book', { number: '0202' }).waitFor();
  await dealer.text('shared.sync.waiting').waitFor({ state: 'hidden' });

  const growers = await (await server.as('factory')).list('/growers');
  const books = growers
    .filter(({ name }) => name.includes('Herath'))
    .map(({ leafBookNo }) => leafBookNo);
  assert.deepEqual(books.sort(), ['0102', '0202']);
});

test('a grower joins by a claim code, and their home shows the book’s QR code', async (t) => {
  const { server, open } = await startWorld(t);
  const dealer = await open({ as: 'dealer' });
  await dealer.tab('Growers').click();
  await dealer.page.getByRole('searchbox').fill('102');
  await dealer.showing('Kamala Herath').click();
  await dealer.button('registry.claim.issue').click();
  const code = await dealer.page.getByTestId('issued-code').innerText();

  const client = await server.register({ name: 'කමලා හේරත්' });
  const grower = await open({ as: client.user, language: 'si' });
  await grower.button('registry.join.title').click();
  await grower.text('registry.claim.title').click();
  await grower.field('registry.claim.code').fill(code);
  await grower.button('registry.claim.submit').click();
  await grower.showing('Kamala Herath').waitFor();
  await inSheet(grower, 'registry.claim.yes').click();

  await grower.tab('Home').waitFor();
  await grower.text('scanning.book', { number: '0102' }).click();
  const [book] = await client.list('/growers');
  const enlarged = grower.page.getByRole('dialog').getByTestId('grower-qr');
  assert.equal(await scan(grower.page, enlarged), growerCode(book.id));
});

test('a grower asks a centre, and the office accepts with the next book number', async (t) => {
  const { server, open } = await startWorld(t);
  const { user } = await server.register();
  const grower = await open({ as: user, language: 'ta' });
  await grower.button('registry.join.title').click();
  await grower.text('registry.join.ask').click();
  await grower.showing('Pelmadulla').click();
  await inSheet(grower, 'registry.join.send').click();
  await grower.button('registry.join.withdraw').waitFor();
  await grower.text('shared.sync.waiting').waitFor({ state: 'hidden' });

  const office = await open({ as: 'factory' });
  await office.tab('Growers').click();
  await office.button('registry.requests.count', { count: 2 }).click();
  await office.showing(user.name).click();
  await office.button('registry.requests.accept').click();
  await office.page.getByTestId('screen-JoinRequest').waitFor({ state: 'detached' });
  await office.showing(user.name).waitFor({ state: 'hidden' });

  await grower.page.reload();
  await grower.text('scanning.book', { number: '0202' }).waitFor();
});

test('cards print ten to an A4 sheet, scannable and in each grower’s language', async (t) => {
  const { server, open } = await startWorld(t);
  const client = await server.as('dealer');
  const [centerId] = client.user.centerIds;
  const names = ['<b>Bold</b> & Sons', 'ராமன் '.repeat(16).trim(), 'சுப்பிரமணியம் கோவிந்தசாமி'];
  for (const [index, name] of names.entries()) {
    await client.create('/growers', { name, centerId, language: 'ta', leafBookNo: `${index + 1}` });
  }
  const dealer = await open({ as: 'dealer' });
  await dealer.tab('Growers').click();
  await dealer.button('registry.tools').click();
  await dealer.text('registry.cards.title').click();
  await dealer.text('registry.cards.size', { cards: 11, sheets: 2 }).click();
  await dealer.page.frameLocator('iframe').locator('.card').last().waitFor({ state: 'attached' });

  const paper = await dealer.context.newPage();
  await paper.setViewportSize({ width: 794, height: 1123 });
  const printed = dealer.page.frames().at(-1);
  await printed.waitForFunction(() => document.fonts.size > 0);
  // From the server's own origin, the copy may load the app's fonts.
  await paper.goto('/health');
  await paper.setContent(await printed.content());
  await paper.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  const cards = paper.locator('.card');
  assert.ok((await cards.first().innerText()).includes(names[0]));
  const tamil = cards.filter({ hasText: 'முத்துலட்சுமி' });
  assert.ok((await tamil.innerText()).includes(translatorFor('ta')('registry.showCode')));
  const { id } = (await client.list('/growers')).find(({ name }) => name.includes('முத்துலட்சுமி'));
  assert.equal(await scan(paper, tamil.locator('img')), growerCode(id));
  const overflowing = (all) => all.filter((card) => card.scrollHeight > card.clientHeight).length;
  assert.equal(await cards.evaluateAll(overflowing), 0);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, 2);
});
