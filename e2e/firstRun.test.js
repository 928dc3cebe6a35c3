import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueFirstSetupLink } from '../server/accounts/setup.js';
import atScale from './support/atScale.js';
import { fillForm, pick } from './support/forms.js';
import startWorld from './support/startWorld.js';

const password = 'a long password';

const person = (name, phone) => ({
  'common.name': name,
  'common.phone': phone,
  'common.password': password,
});

test('on an empty server, the screens lead from the setup link to the first weighing', async (t) => {
  const { server, open } = await startWorld(t, { empty: true });
  const link = await issueFirstSetupLink(server.store, server.url);
  const secret = link.split('=')[1];
  const admin = await open({
    geolocation: { latitude: 6.77712, longitude: 80.36861 },
    permissions: ['geolocation'],
  });
  const sent = [];
  admin.page.on('request', (request) =>
    sent.push(request.url().split('#')[0], request.headers().referer),
  );

  await admin.page.goto(link);
  await admin.field('accounts.setup.factoryName').waitFor();
  assert.ok(!admin.page.url().includes(secret));
  await admin.page.reload();
  await fillForm(admin, {
    'accounts.setup.factoryName': 'Hill Top',
    ...person('Mala', '0711000001'),
  });
  await admin.field('common.district').selectOption('Ratnapura');
  await admin.button('accounts.setup.submit').click();

  await admin.button('centers.add').click();
  await admin.field('common.name').fill('Kuruwita');
  await admin.button('centers.locate').click();
  await admin.page.waitForFunction(() =>
    [...document.querySelectorAll('input')].some(({ value }) => value === '80.36861'),
  );
  await admin.button('common.save').click();
  assert.ok(!sent.join().includes(secret));

  const collector = await open({ language: 'si' });
  await collector.button('accounts.register.title').click();
  await collector.field('accounts.role').selectOption('collector');
  await collector.field('common.district').selectOption('Ratnapura');
  await pick(collector, 'accounts.factory', 'Hill Top');
  await fillForm(collector, person('නිමල්', '071 100 0002'));
  await collector.button('accounts.register.submit').click();
  await collector.text('accounts.waiting.why.factory').waitFor();

  await admin.button('registry.add').click();
  await admin.field('common.name').fill('Sunil Perera');
  await admin.button('common.save').click();
  await admin.text('scanning.book', { number: '0001' }).waitFor();

  await admin.page.goto('/');
  await admin.text('home.tabs.Approvals').click();
  await admin.showing('නිමල්').click();
  await admin.button('accounts.approvals.approve').click();
  await admin.page.getByRole('checkbox', { name: 'Kuruwita' }).click();
  await admin.page.getByRole('checkbox', { name: 'Kuruwita', checked: true }).waitFor();
  await admin.text('shared.sync.waiting').waitFor({ state: 'hidden' });

  await collector.tab('Home').waitFor();
  // The approval may have arrived before the centre, which would then wait for the next poll.
  await collector.page.reload();
  await collector.tab('Growers').click();
  await collector.showing('Sunil Perera').click();
  await collector.button('registry.weigh').click();
  const scale = atScale(collector);
  await scale.fill({ grossKg: 21, bagCount: 1, tarePerBagKg: 1, deductionPct: 0 });
  const synced = collector.page.waitForResponse(
    async (reply) => reply.url().endsWith('/sync') && (await reply.json()).saved?.weighings,
  );
  await scale.save();
  await synced;

  const office = await server.signIn('0711000001', password);
  const [{ netKg, growerName, weigherName, centerName }] = await office.list('/weighings');
  assert.deepEqual(
    [netKg, growerName, weigherName, centerName],
    [20, 'Sunil Perera', 'නිමල්', 'Kuruwita'],
  );
  assert.equal((await office.list('/centers'))[0].lat, 6.77712);
});
