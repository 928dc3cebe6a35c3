import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import examples from '../support/examples.js';
import startWorld from '../support/startWorld.js';

const world = await startWorld();
after(world.close);
const description = await world.callers.anonymous.get('/openapi.json');

test('/openapi.json is valid OpenAPI', async () => {
  assert.deepEqual(await new Validator().validate(description), { valid: true });
});

const assertFits = (route, given, { properties = {}, required = [] } = {}) => {
  const names = Object.keys(given ?? {});
  assert.deepEqual(
    names.filter((name) => !properties[name]),
    [],
    `${route} takes more than it says`,
  );
  assert.deepEqual(
    required.filter((name) => !names.includes(name)),
    [],
    `${route} needs less than it says`,
  );
};

test('/openapi.json describes the query, body and file of every example call', async () => {
  for (const [route, { by, make }] of Object.entries(examples)) {
    const [method, url] = route.split(' ');
    if (method !== 'HEAD' && url !== '/*') {
      const { query, body, file } = await make(world, world.callers[by]);
      const { parameters = [], requestBody } =
        description.paths[url.replace(':id', '{id}')][method.toLowerCase()];
      const inQuery = parameters.filter((parameter) => parameter.in === 'query');
      assertFits(route, query, {
        properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
        required: inQuery.filter(({ required }) => required).map(({ name }) => name),
      });
      assertFits(route, body, requestBody?.content['application/json']?.schema);
      assertFits(route, file && { file }, requestBody?.content['multipart/form-data']?.schema);
    }
  }
});
