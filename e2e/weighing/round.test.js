import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bagCode, growerCode } from '../../domain/codes.js';
import fakeCamera from '../support/fakeCamera.js';
import fingersOn from '../support/fingers.js';
import gateWorld from './gateWorld.js';

const measures = (weighings) =>
  weighings.map((one) => [one.growerName, one.grossKg, one.bagCount, one.netKg]).sort();

const problem = (gate, code, params) => gate.showing(gate.t.problem({ code, params })).waitFor();

const valueOf = (gate, name) => gate.part(name).inputValue();

test('a grower takes one tap besides the digits, or two with another bag count', async (t) => {
  const { anoma, bala, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  const { page } = gate;
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener(
      'pointerdown',
      ({ target }) => {
        if (!target.closest('[data-testid^=key-]')) window.taps += 1;
      },
      true,
    );
  });

  await gate.scan(anoma.code);
  await gate.named(anoma.name);
  for (const id of ['grossKg', 'deductionPct', 'net-kg', 'key-0', 'save-weighing']) {
    const isInView = await page.getByTestId(id).evaluate((element) => {
      const { x, bottom } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + 8, bottom - 2));
    });
    assert.ok(isInView, `${id} needs no scrolling at 360×640`);
  }
  await gate.keys('21.5');
  await gate.save();
  await gate.scan(bala.code);
  await gate.named(bala.name);
  assert.equal(await page.evaluate(() => window.taps), 1);

  assert.equal(await valueOf(gate, 'bagCount'), '2');
  await gate.keys('30+12.5');
  await page.getByTestId('bagCount').tap();
  await gate.keys('3');
  await gate.save();
  assert.equal(await page.evaluate(() => window.taps), 1 + 2);

  await gate.showing('30 + 12.5').waitFor();
  await gate.sent();
  assert.deepEqual(measures(await arrived()), [
    [anoma.name, 21.5, 1, 19.5],
    [bala.name, 42.5, 3, 37.5],
  ]);
});

test('each touch of the keypad counts once and in order, even under the other thumb, and a slide does not', async (t) => {
  const { anoma, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  const fingers = await fingersOn(gate);
  const key = (name) => gate.part(`key-${name}`);
  await gate.scan(anoma.code);
  await gate.named(anoma.name);

  await key(2).tap();
  await fingers.down(0, key(1));
  await fingers.down(1, key('.'));
  await fingers.up(1);
  await fingers.up(0);
  await fingers.down(0, key(9));
  await fingers.slide(0, key(1));
  await fingers.up(0);
  // A palm that rests on Save saves nothing.
  await fingers.down(0, gate.saveButton);
  await fingers.down(1, key(2));
  await fingers.up(1);
  await fingers.up(0);
  assert.equal(await valueOf(gate, 'grossKg'), '21.2');

  await fingers.down(0, key(5));
  await fingers.down(1, gate.saveButton);
  await fingers.up(1);
  await fingers.up(0);
  await gate.sent();
  assert.deepEqual(measures(await arrived()), [[anoma.name, 21.25, 1, 19.2]]);
});

test('a factory desktop weighs by keyboard and USB scanner alone', async (t) => {
  const { anoma, bala, atGate, arrived } = await gateWorld(t);
  const gate = await atGate('factory', { viewport: { width: 1280, height: 720 }, hasTouch: false });
  const { keyboard } = gate.page;

  await gate.scan(anoma.code);
  await gate.named(anoma.name);
  await keyboard.type('25');
  await keyboard.press('Tab');
  await gate.scan('2');
  await gate.receipt.waitFor();

  await gate.scan('802');
  await gate.named(bala.name);
  await gate.scan('200');
  await gate.text('weighing.doubts.unusual', { kg: gate.t.kg(20) }).waitFor();
  await keyboard.press('Escape');
  await gate.button('weighing.doubt.save').waitFor({ state: 'detached' });
  await keyboard.press('Backspace');
  await keyboard.press('Enter');
  await gate.sent();

  const weighings = await arrived();
  assert.deepEqual(measures(weighings), [
    [anoma.name, 25, 2, 21.9],
    [bala.name, 20, 2, 17.1],
  ]);
  assert.ok(weighings.every(({ stage }) => stage === 'factory_gate'));
});

test('a USB scanner is heard with Caps Lock on, under a Sinhala layout, and with no Enter', async (t) => {
  const { anoma, bala, atGate } = await gateWorld(t);
  const gate = await atGate('factory', { hasTouch: false });
  const inverted = [...anoma.code].map((key) =>
    /[A-Z]/.test(key) ? key.toLowerCase() : key.toUpperCase(),
  );
  await gate.scan(inverted.join(''));
  await gate.named(anoma.name);

  await gate.page.evaluate((code) => {
    for (const key of code) {
      const pressed = /[a-z]/i.test(key)
        ? { key: 'ක', code: `Key${key.toUpperCase()}`, shiftKey: key < 'a' }
        : { key };
      document.activeElement.dispatchEvent(
        new KeyboardEvent('keydown', { ...pressed, bubbles: true }),
      );
    }
  }, bala.code);
  await gate.named(bala.name);
});

test('bad input gets a message, and what was typed is kept', async (t) => {
  const camera = fakeCamera(t);
  camera.show('https://example.com/menu');
  const { anoma, atGate, arrived } = await gateWorld(t, camera);
  const gate = await atGate('collector', { language: 'ta' });
  await problem(gate, 'code_foreign');
  await gate.scan(growerCode('nobody-here'));
  await problem(gate, 'grower_unknown');
  await gate.scan(bagCode('some-bag'));
  await problem(gate, 'bag_not_grower');

  await gate.page.getByRole('searchbox').fill('anoma');
  await gate.page.getByRole('button', { name: anoma.name }).click();
  const cases = [
    ['grossKg', '', 'required'],
    ['grossKg', '47,5', 'not_a_number'],
    ['grossKg', '1', 'net_not_positive'],
    ['deductionPct', '31', 'out_of_range'],
    ['deductionPct', '-1', 'out_of_range'],
  ];
  for (const [name, typed, code] of cases) {
    await gate.fill({ grossKg: 20, deductionPct: 5, [name]: typed });
    await gate.saveButton.click();
    await problem(gate, code, { min: 0, max: 30 });
    const field = gate.part(name);
    assert.deepEqual(
      [await field.inputValue(), await field.getAttribute('aria-invalid')],
      [typed, 'true'],
    );
  }
  assert.deepEqual(await arrived(), []);
});

test('a half-typed weighing survives a stray scan and a kill, and a double tap saves it once', async (t) => {
  const { server, anoma, bala, atGate, arrived } = await gateWorld(t);
  const bag = await (await server.as('collector')).create('/bags', { label: 'X-1' });
  const gate = await atGate();
  await gate.scan(bala.code);
  await gate.named(bala.name);
  await gate.scan(anoma.code);
  await gate.named(anoma.name);

  await gate.keys('23');
  await gate.scan(bala.code);
  await problem(gate, 'finish_first', { name: bala.name });
  await gate.scan(bagCode(bag.id));
  await gate.keys('.5');
  assert.equal(await valueOf(gate, 'grossKg'), '23.5');

  await gate.button('common.back').click();
  await gate.text('weighing.day.unfinished', { name: anoma.name }).waitFor();
  await gate.page.goto(`/?screen=Weigh&growerId=${bala.id}`);
  await gate.named(anoma.name);
  assert.equal(await valueOf(gate, 'grossKg'), '23.5');
  await gate.saveButton.dblclick();
  await gate.sent();
  assert.deepEqual(
    (await arrived()).map(({ grossKg, bagIds }) => [grossKg, bagIds]),
    [[23.5, [bag.id]]],
  );

  await gate.page.goto('/?screen=Weigh');
  await gate.text('weighing.scanCard').waitFor();
});

test('a near repeat, and a direct delivery of leaf weighed in the field, are questioned', async (t) => {
  const { server, anoma, bala, atGate, arrived } = await gateWorld(t);
  const bag = await (await server.as('collector')).create('/bags', { label: 'X-1' });
  const field = await atGate();
  await field.scan(anoma.code);
  await field.scan(bagCode(bag.id));
  await field.keys('22');
  await field.save();
  await field.sent();
  const [{ at }] = await arrived();
  const earlier = { kg: field.t.kg(22), time: field.t.time(at) };

  await field.scan(anoma.code);
  await field.keys('22.2');
  await field.saveButton.click();
  await field.text('weighing.doubts.repeat', earlier).waitFor();
  await field.button('weighing.doubt.save').click();
  await field.sent();
  assert.equal((await arrived()).length, 2);

  const gate = await atGate('factory');
  await gate.scan(bala.code);
  await gate.scan(bagCode(bag.id));
  await gate.scan('20');
  await gate.text('weighing.doubts.bagsFilled', { count: 1 }).waitFor();
  await gate.button('weighing.doubt.check').click();
  await gate.button('weighing.cancel').click();
  await gate.page.getByRole('dialog').getByText(gate.t('weighing.cancel'), { exact: true }).click();
  await gate.text('weighing.scanCard').waitFor();
  await gate.scan(anoma.code);
  await gate.scan('30');
  await gate.showing(/A collector weighed 22\.2/).waitFor();
});

test('a form that was drawn ahead starts clean, with the keys going to the gross weight', async (t) => {
  const { anoma, bala, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  const { page } = gate;
  const drawnAhead = (id) =>
    page.getByTestId(id).filter({ visible: false }).waitFor({ state: 'attached' });
  await gate.scan(anoma.code);
  await gate.saveButton.click();
  await page.getByRole('alert').waitFor();
  await gate.keys('21');
  await gate.part('bagCount').tap();
  await gate.keys('3');
  await gate.save();

  await drawnAhead('grossKg');
  await gate.scan(bala.code);
  await gate.named(bala.name);
  assert.equal(await page.getByRole('alert').count(), 0);
  await page.keyboard.type('2');
  await gate.keys('4');
  assert.deepEqual([await valueOf(gate, 'grossKg'), await valueOf(gate, 'bagCount')], ['24', '2']);

  await drawnAhead('receipt');
  await gate.save();
  assert.match(await gate.receipt.innerText(), /பாலா[^]*20\.9\skg/);
  await gate.sent();
  assert.deepEqual(measures(await arrived()), [
    [anoma.name, 21, 3, 17.1],
    [bala.name, 24, 2, 20.9],
  ]);
});
