import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { inputFieldsOf } from '../../../domain/changes.js';
import kinds from '../../../domain/records/index.js';
import examples, { queued, send } from '../support/examples.js';
import startWorld from '../support/startWorld.js';
import { badValue, damage, spoil } from './badValues.js';

// For a deeper search: BAD_INPUT_RUNS=500 BAD_INPUT_SEED=2 npm test -- server badInput
const numRuns = Number(process.env.BAD_INPUT_RUNS ?? 20);
const seed = Number(process.env.BAD_INPUT_SEED ?? 1);

const world = await startWorld();
after(world.close);
const { callers } = world;

const textOf = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));

/** A call as it can travel: ids and queries are text, and a list in a query repeats its name. */
const onTheWire = ({ id, query, body }) => ({
  id: new URLSearchParams({ id: textOf(id) }).toString().slice('id='.length),
  query: Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, textOf(one)]),
  ),
  body,
});

const assertAnswered = ({ status, body }, sent) => {
  const hasFailed = status >= 500 || body.unsaved?.some(({ state }) => state === 'failed');
  assert.ok(!hasFailed, `Failed on ${JSON.stringify(sent)}`);
  if (status >= 400 && !Buffer.isBuffer(body)) assert.match(body.message, /^(?!.*%\{)./);
};

let searches = 0;

/** Tries generated values on an example's call, which is made afresh whenever one goes through. */
const search = async (arbitrary, { by, make }, attempt) => {
  searches += 1;
  let call;
  for (const value of fc.sample(arbitrary, { numRuns, seed: seed * 1000 + searches })) {
    call ??= await make(world, callers[by]);
    const { status, body } = await attempt(callers[by], call, value);
    if (status < 300 && !body.unsaved) call = undefined;
  }
};

const sendChecked = async (caller, route, call) => {
  const answer = await send(caller, route, call);
  assertAnswered(answer, call);
  return answer;
};

const described = (await callers.anonymous.get('/openapi.json')).paths;

/** Where a route takes input that its example may leave out. */
const placesOf = (route) => {
  const [method, url] = route.split(' ');
  const { parameters = [], requestBody } =
    described[url.replace(':id', '{id}')]?.[method.toLowerCase()] ?? {};
  const fields = requestBody?.content['application/json']?.schema.properties ?? {};
  return [
    ['query', 'unknown'],
    ...parameters.map(({ in: place, name }) => (place === 'path' ? [name] : ['query', name])),
    ...Object.keys(fields).map((name) => ['body', name]),
  ];
};

const reading = { by: 'factory', make: () => ({}) };

for (const route of world.routes.filter((one) => examples[one] || one.startsWith('GET'))) {
  const example = examples[route] ?? reading;

  test(`${route} never fails on bad input`, () =>
    search(damage, example, (caller, { file, ...call }, harm) =>
      sendChecked(caller, route, { ...onTheWire(spoil(call, harm, placesOf(route))), file }),
    ));

  if (example.kind) {
    const fields = inputFieldsOf(kinds[example.kind], example.op);
    const places = Object.keys(fields)
      .filter((name) => !fields[name].derived)
      .map((name) => [name]);
    test(`${route} never fails on a bad queued change`, () =>
      search(damage, example, (caller, call, harm) => {
        const {
          changes: [run],
          ...sync
        } = queued(example, call);
        const changes = [{ ...run, same: spoil(run.same, harm, places) }];
        return sendChecked(caller, 'POST /sync', { body: { ...sync, changes } });
      }));
  }
}

test('a sync never fails on badly packed changes', async () => {
  const example = examples['POST /weighings'];
  const packed = (call) => {
    const {
      changes: [
        {
          same: { $id, grossKg, ...same },
        },
      ],
      ...sync
    } = queued(example, call);
    const each = { $id: [$id, `${$id}-2`], grossKg: [grossKg, grossKg] };
    return { ...sync, changes: [{ count: 2, same, each, steps: { at: [Date.now(), -1000] } }] };
  };
  for (let round = 0; round < 10; round += 1) {
    await search(damage, example, (caller, call, harm) =>
      sendChecked(caller, 'POST /sync', { body: spoil(packed(call), harm, [['cursor']]) }),
    );
  }
});

test('the web app never fails on a bad address', async () => {
  for (const value of fc.sample(badValue, { numRuns: numRuns * 5, seed })) {
    for (const path of [onTheWire({ id: value }).id, `%${textOf(value).length}%`]) {
      assertAnswered(await callers.anonymous.call('GET', `/${path}`), path);
    }
  }
});

const splice = fc.record({
  at: fc.noBias(fc.double({ min: 0, max: 1, noNaN: true })),
  cut: fc.oneof(fc.nat(4), fc.constant(1e9)),
  added: fc.oneof(fc.uint8Array({ maxLength: 4 }), fc.constantFrom('\0', '"', ',', '\r\n', '--')),
  isInForm: fc.boolean(),
});

const spliced = (bytes, { at, cut, added }) => {
  const place = Math.floor(at ** 3 * bytes.length);
  return Buffer.concat([bytes.subarray(0, place), Buffer.from(added), bytes.subarray(place + cut)]);
};

const formBytes = (file) =>
  Buffer.concat([
    Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
    file,
    Buffer.from('\r\n--edge--\r\n'),
  ]);

for (const route of ['POST /photos', 'POST /growers/import', 'POST /payouts/recover-file']) {
  test(`${route} never fails on a damaged file or form`, () =>
    search(splice, examples[route], async (caller, { query, file }, harm) => {
      const bytes = Buffer.from(file);
      const response = await fetch(
        `${world.url}${route.split(' ')[1]}?${new URLSearchParams(query)}`,
        {
          method: 'POST',
          headers: {
            authorization: `Bearer ${caller.accessToken}`,
            'content-type': 'multipart/form-data; boundary=edge',
          },
          body: harm.isInForm ? spliced(formBytes(bytes), harm) : formBytes(spliced(bytes, harm)),
        },
      );
      const answer = { status: response.status, body: await response.json() };
      assertAnswered(answer, harm);
      return answer;
    }));
}
