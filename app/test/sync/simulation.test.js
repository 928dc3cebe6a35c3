import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import simulate from './simulation/simulate.js';

const failureUnder = async (sabotage) => {
  const report = await simulate({ seed: 1, count: 300, sabotage, shrink: false });
  assert.ok(report.failed, 'The simulation did not notice');
  return report.errorInstance.message;
};

test('under random faults, every saved change arrives once and all phones agree', async () => {
  const report = await simulate({ seed: 2027, count: 60 });
  assert.ok(!report.failed, `${fc.defaultReportMessage(report)}\n${report.errorInstance?.stack}`);
});

test('the simulation fails when the server forgets the edits that it has applied', async () => {
  const forgetting = (store) => async (answer) => {
    await store.db.deleteFrom('outcomes').execute();
    return answer();
  };
  assert.match(await failureUnder(forgetting), /applied twice|wrongly refused/);
});

test('the simulation fails when the server does not know a create that it has seen', async () => {
  const forgetting = (store) => async (answer) => {
    await store.db.updateTable('weighings').set({ fingerprint: null }).execute();
    return answer();
  };
  assert.match(await failureUnder(forgetting), /wrongly refused/);
});

test('the simulation fails when a write shows up after a cursor has passed it', async () => {
  // As with timestamps or plain sequences: the newest write has its number, but commits late.
  const committingLate = (store) => async (answer) => {
    const newest = store.db.selectFrom('installation').select('seq');
    const late = await store.db
      .deleteFrom('feed')
      .where('seq', '=', newest)
      .returningAll()
      .execute();
    const response = await answer();
    if (late.length > 0) await store.db.insertInto('feed').values(late).execute();
    return response;
  };
  assert.match(await failureUnder(committingLate), /differs from the server/);
});
