import assert from 'node:assert/strict';
import { needsAttention } from '../../../src/sync/queue/entries.js';
import assertAgrees, { readTables } from '../support/assertAgrees.js';

const markOf = ({ grossKg, kg, name, reason }) => Number(grossKg ?? kg ?? name ?? reason);

const checkSaved = (run, appliedMarks, recordsOf) => {
  for (const [index, { disk, id, mark, removes }] of run.saved.entries()) {
    const { overlay } = run.phones.find((phone) => phone.disk === disk).engine.replica;
    const later = run.saved.slice(index + 1).filter((one) => one.disk === disk && one.id === id);
    // Only after a refusal does the user's next change to a record take an earlier one's place.
    const wasReplaced = later.some((one) => one.givesUp || run.refusedIds.has(id));
    if (mark) {
      const times = appliedMarks.filter((applied) => applied === mark).length;
      const isUnsent = overlay.entries.some(({ fields }) => markOf(fields) === mark);
      assert.ok(times > 0 || isUnsent || wasReplaced, `Change ${mark} was lost`);
      // A request that turns up after its retry was refused may yet be taken.
      assert.ok(
        !(times > 0 && isUnsent) || run.hadLateRequest,
        `Change ${mark} is wrongly refused`,
      );
    } else if (removes) {
      const isUnsent = overlay.entries.some((entry) => entry.id === id);
      const isGone = !recordsOf(removes).some((record) => record.id === id);
      assert.ok(isGone || isUnsent || wasReplaced || run.hadLateRequest, `${id} was not deleted`);
    }
  }
};

/** Every saved change is on the server once or visibly needs attention, and all phones agree. */
export default async (run) => {
  const known = await readTables(run.store);
  const recordsOf = (kind) => known.tables.find(([{ name }]) => name === kind)[1];
  const audit = await run.store.db.selectFrom('audit').select('details').execute();
  const appliedMarks = audit.map(({ details }) => markOf(JSON.parse(details))).filter(Boolean);
  assert.equal(new Set(appliedMarks).size, appliedMarks.length, 'A change was applied twice');
  checkSaved(run, appliedMarks, recordsOf);

  const entered = recordsOf('leafEntries').flatMap(({ weighingId }) => weighingId ?? []);
  assert.deepEqual(
    entered.sort(),
    recordsOf('weighings')
      .map(({ id }) => id)
      .sort(),
  );

  for (const phone of run.phones) {
    const { overlay } = phone.engine.replica;
    for (const entry of overlay.entries.filter((one) => !needsAttention(one))) {
      const shown = overlay.find(entry.kind, entry.id);
      assert.ok(
        overlay.attention.length > 0 && shown?.sync.state !== 'waiting',
        'A change waits for ever, and nothing says so',
      );
    }
    await assertAgrees(run.store, phone, known);
  }
};
