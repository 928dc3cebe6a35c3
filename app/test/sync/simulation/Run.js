import assert from 'node:assert/strict';
import Problem from '../../../../domain/Problem.js';
import { discardedWith, needsAttention } from '../../../src/sync/queue/entries.js';
import { answering, down, inPagesOf, losingReplies, portal, working } from '../support/links.js';
import deeds from './deeds.js';

const SETTLING_ROUNDS = 12;

/** The app may say no, or die. Anything else that it throws, or that stops a sync, is a fault. */
const attempt = async (phone, work) => {
  const outcomes = [
    await Promise.resolve()
      .then(work)
      .catch((error) => error),
  ].flat();
  const fault = outcomes.find((error) => error instanceof Error && !(error instanceof Problem));
  if (fault && !phone.isDead()) throw fault;
};

/** One schedule being played: its phones, and a ledger of what each showed as saved. */
export default class Run {
  /** `{ disk, id }` with a `mark`, or the kind that it `removes`, or that it `givesUp` the record. */
  saved = [];

  hadLateRequest = false;

  #lateRequests = [];

  #lastMark = 1000;

  /** Takes `{ store, faults, sessions, phones, backup, refusedIds }`. */
  constructor(parts) {
    Object.assign(this, parts);
  }

  async save(phone, change, target) {
    // A save that a kill interrupts may still have happened.
    if (target) this.saved.push({ disk: phone.disk, id: target.id });
    this.#lastMark += 1;
    const mark = this.#lastMark;
    const { id } = await change(mark);
    this.saved.push({ disk: phone.disk, id, mark });
  }

  async remove(phone, kind, id) {
    const { disk } = phone;
    this.saved.push({ disk, id, givesUp: true });
    await phone.changes.remove(kind, id);
    this.saved.push({ disk, id, removes: kind });
  }

  /** The user gives up what the question names, and no more. */
  discard(phone, entry) {
    for (const { id } of discardedWith(entry, phone.engine.replica.overlay.entries)) {
      this.saved.push({ disk: phone.disk, id, givesUp: true });
    }
    return phone.changes.discard(entry.key);
  }

  #faultyLink(phone, fault, pick) {
    return {
      replyLost: losingReplies,
      portal,
      serverError: answering(500, '{"code":"server_failed"}'),
      requestLate: (request, send) => {
        this.#lateRequests.push(() => send(request));
        return down();
      },
      editMeanwhile: async (request, send) => {
        const response = await send(request);
        await attempt(phone, () => deeds.edit(this, phone, pick));
        return response;
      },
    }[fault];
  }

  async play({ phone: index, deed, thenSync, fault, pageSize, pick }) {
    const phone = this.phones[index];
    const { disk } = phone;
    const late = pick % 3 === 0 ? this.#lateRequests.splice(0) : [];
    let requests = 0;
    phone.link = (request, send) => {
      requests += 1;
      const link = requests === (pick % 4 === 0 ? 2 : 1) && this.#faultyLink(phone, fault, pick);
      return (link || working)(request, (sent) => inPagesOf(pageSize)(sent, send));
    };
    const actor =
      fault === 'otherTab' && deed !== 'restart' ? { ...phone, ...phone.openTab() } : phone;
    disk.isFull = fault === 'storageFull';
    if (fault.startsWith('killed')) {
      disk.killAtWrite(1 + (pick % 4), { isWritten: fault === 'killedAfterWrite' });
    }

    await attempt(phone, () => deeds[deed](this, actor, pick));
    if (thenSync)
      await attempt(phone, () =>
        Promise.all([...new Set([phone, actor])].map((tab) => tab.sync())),
      );
    disk.isFull = false;
    disk.spare();
    if (phone.isDead()) await phone.restart();
    for (const deliver of late) {
      this.hadLateRequest = true;
      await deliver();
    }
  }

  /** Ends every fault, and syncs every phone until a whole round changes nothing. */
  async settle() {
    this.faults.beforeCreate = undefined;
    const state = async () =>
      JSON.stringify([
        await this.store.db.selectFrom('installation').select('seq').execute(),
        this.phones.map((phone) =>
          phone.engine.replica.overlay.entries.map((entry) => needsAttention(entry) || entry.tries),
        ),
      ]);
    for (let round = 0; round < SETTLING_ROUNDS; round += 1) {
      const before = await state();
      for (const phone of this.phones) {
        phone.link = working;
        assert.ifError(await phone.sync({ retryAll: true }));
      }
      if (before === (await state())) return;
    }
    assert.fail('The phones never settle');
  }
}
