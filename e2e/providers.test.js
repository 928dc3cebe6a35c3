import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDrainCutting } from './support/forms.js';
import startWorld from './support/startWorld.js';

test('a provider’s home asks for a first service, which growers see under the business’s name', async (t) => {
  const { server, open } = await startWorld(t);
  const api = await server.as('provider');
  for (const { id } of await api.list('/services')) await api.delete(`/services/${id}`);

  const provider = await open({ as: 'provider' });
  await addDrainCutting(provider);
  await provider.button('providers.business').click();
  await provider.goOffline();
  await provider.field('providers.businessName').fill('Hill Drains');
  await provider.button('common.save').click();
  await provider.page.getByTestId('screen-Business').waitFor({ state: 'detached' });
  assert.equal(await provider.text('providers.noneOffered').count(), 0);
  await provider.goOnline();
  await provider.allSent();

  const grower = await open({ as: 'grower' });
  await grower.button('providers.services').click();
  await grower.page.getByRole('button', { name: /Drain cutting.*Hill Drains.*Thu/s }).waitFor();
});
