import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fillForm, inSheet } from './support/forms.js';
import startWorld from './support/startWorld.js';
import faultsOn from './tour/faultsOn.js';

const { name, phone } = DEMO_ACCOUNTS.collector;

test('an admin suspends, reinstates and resets a collector, who is told each time', async (t) => {
  const { open } = await startWorld(t);
  const admin = await open({ as: 'factory' });
  await admin.text('accounts.staff.title').click();
  await admin.showing(name).click();

  await admin.button('accounts.staff.suspend').click();
  await inSheet(admin, 'accounts.staff.suspend').click();
  await admin.text('accounts.staff.suspended').waitFor();
  const collector = await open({ as: 'collector', language: 'ta' });
  await collector.text('accounts.waiting.why.suspended').waitFor();

  await admin.button('accounts.staff.reinstate').click();
  await admin.button('accounts.staff.suspend').waitFor();
  await collector.tab('Home').waitFor();

  await admin.button('accounts.reset.issue').click();
  const code = await admin.page.getByTestId('issued-code').innerText();
  assert.deepEqual(await faultsOn(admin.page, { language: 'en' }), []);
  const newPhone = await open({ language: 'si' });
  await newPhone.button('accounts.reset.link').click();
  await fillForm(newPhone, {
    'common.phone': phone,
    'accounts.reset.code': '123',
    'accounts.password.new': 'a new password',
  });
  await newPhone.button('common.save').click();
  await newPhone
    .showing(newPhone.t.problem({ code: 'code_length', params: { digits: 8 } }))
    .waitFor();
  await newPhone.field('accounts.reset.code').fill(code);
  await newPhone.button('common.save').click();
  await newPhone.button('accounts.reset.wasMe').waitFor();

  await collector.page.reload();
  await collector.text('entry.sessionEnded').waitFor();
});

test('the profile changes name and password, and strangers cannot lock this phone out', async (t) => {
  const { server, open } = await startWorld(t);
  const collector = await open({ as: 'collector' });
  await collector.button('home.profile').click();
  await collector.text('accounts.changeName').click();
  await collector.field('common.name').fill('Nimal B.');
  await collector.button('common.save').click();
  await collector.showing('Nimal B.').waitFor();

  const password = 'a new password';
  await collector.text('accounts.password.change').click();
  await fillForm(collector, {
    'accounts.password.current': DEMO_PASSWORD,
    'accounts.password.new': password,
  });
  await collector.button('common.save').click();
  await collector.button('accounts.signOut').click();
  await inSheet(collector, 'sync.signOut.confirm').click();

  const guess = () => server.anonymous.refusal('POST', '/auth/login', { phone, password: 'wrong' });
  assert.ok((await Promise.all(Array.from({ length: 9 }, guess))).includes('too_many_guesses'));
  await collector.signIn({ phone, password });
  await collector.showing('Nimal B.').waitFor();
});

test('an inspector declines an applicant, who starts as a grower instead', async (t) => {
  const { server, open } = await startWorld(t);
  const { user } = await server.register({ role: 'provider' });
  const inspector = await open({ as: 'inspector' });
  await inspector.tab('Approvals').click();
  await inspector.showing(user.name).click();
  await inspector.button('accounts.approvals.decline').click();
  await inSheet(inspector, 'accounts.approvals.decline').click();
  await inspector.text('accounts.approvals.done.decline', user).waitFor();

  const applicant = await open({ as: user });
  await applicant.button('accounts.waiting.applyAgain').click();
  await applicant.field('accounts.role').selectOption('grower');
  await applicant.button('accounts.waiting.applyAgain').click();
  await applicant.page.getByTestId('grower-qr').waitFor();
});
