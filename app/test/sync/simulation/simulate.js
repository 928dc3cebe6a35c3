import fc from 'fast-check';
import { unpackChanges } from '../../../../domain/wire.js';
import buildApp from '../../../../server/buildApp.js';
import { operationsOf } from '../../../../server/records/performChange.js';
import openStore from '../../../../server/store/openStore.js';
import { resources } from '../../../../server/subjects.js';
import { withFaults } from '../../../../server/test/support/faults.js';
import { restoreBackup, takeBackup } from '../support/backups.js';
import createDisk from '../support/createDisk.js';
import createPhone from '../support/createPhone.js';
import fillFactory from '../support/fillFactory.js';
import { textOf } from '../support/links.js';
import checkRun from './checkRun.js';
import Run from './Run.js';
import schedules, { PHONES } from './schedules.js';

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value)]));

/** With every operation audited, the audit table counts how often each change was applied. */
const withFullAudit = (resource) => {
  const audited = mapValues(operationsOf(resource), (rule) => rule && { ...rule, audited: true });
  const { create, update, delete: remove, ...actions } = audited;
  return { ...resource, create, update, delete: remove, actions };
};

const startWorld = async () => {
  const faults = {};
  const audited = withFaults(mapValues(resources, withFullAudit), faults);
  const store = await openStore({ file: ':memory:' }, audited);
  const app = await buildApp(store);
  await app.ready();
  return { app, store, faults, sessions: await fillFactory(app) };
};

/**
 * Plays seeded schedules of several phones and one server, and resolves with fast-check's report.
 * `sabotage(store)` may give a function that wraps each request, to break the server on purpose.
 */
export default async ({ seed, count, sabotage, shrink = true }) => {
  const { app, ...world } = await startWorld();
  const refusedIds = new Set();
  let around = (answer) => answer();

  const deliver = async (request) => {
    const { method, url, data: payload } = request;
    const headers = request.headers.toJSON();
    const response = await around(() => app.inject({ method, url, payload, headers }));
    const { unsaved } = response.body.includes('"refused"') ? response.json() : {};
    const sent = unsaved && unpackChanges(JSON.parse(textOf(request)).changes);
    unsaved?.forEach(({ index, state }) => state === 'refused' && refusedIds.add(sent[index].id));
    return { status: response.statusCode, data: response.body, headers: {} };
  };
  const openPhones = (disks) =>
    Promise.all(
      PHONES.map((account, index) =>
        createPhone({ session: world.sessions[account], deliver, disk: disks[index] }),
      ),
    );

  // Every run starts from here. The last phone has still to make its first download.
  const firstPhones = await openPhones([]);
  for (const phone of firstPhones.slice(0, -1)) await phone.sync();
  const backup = await takeBackup(world.store);

  const play = async (schedule) => {
    await restoreBackup(world.store, backup);
    refusedIds.clear();
    world.faults.beforeCreate = undefined;
    if (sabotage) around = sabotage(world.store);
    const disks = firstPhones.map(({ disk }) => createDisk(structuredClone(disk.stores)));
    const run = new Run({ ...world, backup, refusedIds, phones: await openPhones(disks) });
    for (const step of schedule) await run.play(step);
    await run.settle();
    await checkRun(run);
  };

  try {
    const options = { seed, numRuns: count, unbiased: true, endOnFailure: !shrink };
    return await fc.check(fc.asyncProperty(schedules, play), options);
  } finally {
    await app.close();
    await world.store.close();
  }
};
