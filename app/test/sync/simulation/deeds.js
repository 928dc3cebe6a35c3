import { DAY_MS, dayOf } from '../../../../domain/calendar.js';
import { isOffice } from '../../../../domain/roles.js';
import { loadActor } from '../../../../server/accounts/actor.js';
import { performChange } from '../../../../server/records/performChange.js';
import { restoreBackup, takeBackup } from '../support/backups.js';
import { ALL_TIME } from '../support/createPhone.js';
import { CENTERS, growerId } from '../support/fillFactory.js';

// What people and operators do. Every saved change carries a number of its own, its mark.

const choose = (items, pick) => items[pick % items.length];

const chooseRecord = async (phone, kind, pick, isFit = () => true) =>
  choose((await phone.view(kind)).listed.filter(isFit), pick);

const isGrower = (phone) => phone.session.user.role === 'grower';

// So few that they often collide.
const bookNumber = (pick) => String(100 + (pick % 6));

const isOwn = ({ source }) => source === 'self';

const weigh = async (run, phone, pick) => {
  const grower = await chooseRecord(phone, 'growers', pick);
  if (!grower) return;
  const fields = { growerId: grower.id, centerId: grower.centerId, bagCount: 0, tarePerBagKg: 0 };
  await run.save(phone, (mark) => phone.changes.create('weighings', { ...fields, grossKg: mark }));
};

const voidWeighing = async (run, phone, pick) => {
  const release = phone.engine.replica.hold('weighings', [ALL_TIME]);
  const weighing = await chooseRecord(phone, 'weighings', pick, ({ voided }) => !voided);
  const replacement = pick % 2 ? { ...weighing, id: phone.changes.newId(), grossKg: 0.5 } : null;
  if (weighing) {
    await run.save(
      phone,
      (mark) =>
        phone.changes.act('weighings', weighing.id, 'void', { reason: `${mark}`, replacement }),
      weighing,
    );
  }
  release();
};

const addEntry = (run, phone) => {
  const entry = { date: dayOf(Date.now() + phone.clockErrorMs), grade: 'A' };
  return run.save(phone, (mark) => phone.changes.create('leafEntries', { ...entry, kg: mark }));
};

const editEntry = async (run, phone, pick) => {
  const entry = await chooseRecord(phone, 'leafEntries', pick, isOwn);
  if (entry)
    await run.save(phone, (kg) => phone.changes.update('leafEntries', entry.id, { kg }), entry);
};

const removeEntry = async (run, phone, pick) => {
  const entry = await chooseRecord(phone, 'leafEntries', pick, isOwn);
  if (entry) await run.remove(phone, 'leafEntries', entry.id);
};

const editGrower = async (run, phone, pick) => {
  const grower = await chooseRecord(phone, 'growers', pick, ({ userId }) => !userId);
  const number = pick % 3 === 0 && { leafBookNo: bookNumber(Math.floor(pick / 3)) };
  if (grower) {
    await run.save(
      phone,
      (mark) => phone.changes.update('growers', grower.id, { name: `${mark}`, ...number }),
      grower,
    );
  }
};

const add = (run, phone, pick) => (isGrower(phone) ? addEntry : weigh)(run, phone, pick);

export default {
  add,
  edit: (run, phone, pick) => {
    if (isGrower(phone)) return editEntry(run, phone, pick);
    return (isOffice(phone.session.user) ? editGrower : weigh)(run, phone, pick);
  },
  undo: (run, phone, pick) => (isGrower(phone) ? removeEntry : voidWeighing)(run, phone, pick),
  register: (run, phone, pick) => {
    if (!isOffice(phone.session.user)) return add(run, phone, pick);
    const place = { centerId: CENTERS.home, leafBookNo: bookNumber(pick) };
    return run.save(phone, (mark) =>
      phone.changes.create('growers', { name: `${mark}`, ...place }),
    );
  },
  attend: (run, phone, pick) => {
    const entry = choose(phone.attention(), pick);
    return entry && (pick % 2 ? phone.changes.retry(entry.key) : run.discard(phone, entry));
  },

  /** The office moves a grower or swaps the collectors, from a desk that no fault reaches. */
  reorganise: ({ store, sessions }, phone, pick) => {
    const centerId = choose(Object.values(CENTERS), Math.floor(pick / 2));
    const collector = sessions[pick % 3 ? 'collector' : 'relief'].user;
    const change =
      pick % 2
        ? { kind: 'growers', id: growerId(pick % 3), fields: { centerId } }
        : { kind: 'centers', id: centerId, fields: { collectorIds: [collector.id] } };
    return store.write(async (tx) =>
      performChange(tx, await loadActor(tx, sessions.office.user.id), { ...change, op: 'update' }),
    );
  },

  sync: (run, phone) => phone.sync({ retryAll: true }),
  restart: (run, phone) => phone.restart(),
  setClock: (run, phone, pick) =>
    Object.assign(phone, { clockErrorMs: choose([0, 1, -1, 365, -365], pick) * DAY_MS }),
  expireToken: (run, phone) =>
    Object.assign(phone, { session: { ...phone.session, accessToken: 'expired' } }),
  poison: ({ faults }, phone, pick) => {
    const fail = (kind, { grossKg, kg, name }) => {
      if (Number(grossKg ?? kg ?? name) % 3 === pick % 3) throw new Error('A fault in the server');
    };
    return Object.assign(faults, { beforeCreate: faults.beforeCreate ? undefined : fail });
  },
  backUp: async (run) => Object.assign(run, { backup: await takeBackup(run.store) }),
  restore: (run) => restoreBackup(run.store, run.backup),
};
