import Problem from '@tea-grower/domain/Problem';
import { APP_MARK, dependsOn, MAX_BATCH, packChanges, USUAL_PAGE } from '@tea-grower/domain/wire';
import { isRefused, needsAttention, sendable } from './queue/entries.js';
import { beginRecovery, continueRecovery } from './recovery.js';
import Edits from './storage/Edits.js';
import { QUEUE } from './storage/layout.js';
import takeReply, { noteUnsaved } from './takeReply.js';

// Answers to a whole request that one change in it may have caused.
const BATCH_FAULTS = ['server_failed', 'too_big', 'bad_request'];

/** One sync: requests follow each other until all that can go is sent and all that is new has come. */
export default class SyncRun {
  // Keys of the entries that have had their turn in this run.
  #tried = new Set();

  #largestBatch = MAX_BATCH;

  #done = 0;

  #toReceive = 0;

  #hasMore = true;

  #hasRestarted = false;

  #suspension;

  /** Takes `{ replica, api, pace, now, uploads, retryAll, isStopped, onProgress, onArrivals }`. */
  constructor(parts) {
    Object.assign(this, parts);
  }

  async #nextBatch() {
    const { replica } = this;
    const unsentFiles = await this.uploads.pending();
    const mustWait = (entry) =>
      this.#tried.has(entry.key) ||
      (needsAttention(entry) && !this.retryAll) ||
      (entry.kind !== 'weighings' && dependsOn(entry, unsentFiles));

    return replica.transact(async () => {
      const ready = sendable(replica.overlay.entries, mustWait);
      const batch = ready
        .slice(0, Math.min(this.pace.batchSize(), this.#largestBatch))
        .filter((entry) => entry.resent === ready[0].resent);
      // From here a refused change may be on the server after all, so it must not be altered.
      const edits = new Edits();
      batch.filter(isRefused).forEach((one) => edits.put(QUEUE, one.key, { ...one, unsure: true }));
      if (edits.size > 0) await replica.commit(edits);
      return { batch, toSend: ready.length };
    });
  }

  /** Whether the queue holds more for the server than this batch. The office asks before it pays. */
  #leavesUnsent(batch) {
    const sent = new Set(batch.map(({ key }) => key));
    return this.replica.overlay.entries.some((entry) => !sent.has(entry.key) && !isRefused(entry));
  }

  async #post(batch) {
    const { cursor, firstDownloadDone, recovery } = this.replica.disk.meta;
    const isLong = !firstDownloadDone || recovery || this.#done > 0;
    const pageSize = this.pace.pageSize();
    const request = {
      clock: this.now(),
      cursor: cursor ?? undefined,
      limit: pageSize === USUAL_PAGE ? undefined : pageSize,
      count: (isLong && this.#hasMore && this.#toReceive === 0) || undefined,
      resent: batch[0]?.resent || undefined,
      unsent: this.#leavesUnsent(batch) || undefined,
      changes: batch.length > 0 ? packChanges(batch) : undefined,
    };
    try {
      const reply = await this.api.post('/sync', request, { lean: true });
      if (reply.app !== APP_MARK) throw new Problem('no_connection');
      const wasFull = reply.more || batch.length === this.pace.batchSize();
      this.pace.answered(this.now() - request.clock, wasFull);
      return reply;
    } catch (problem) {
      this.pace.unanswered(this.now() - request.clock);
      throw problem;
    }
  }

  async #exchange(batch) {
    const { replica } = this;
    const reply = await this.#post(batch);
    if (reply.restored) {
      await this.#restart();
      return;
    }
    const { received, arrivals } = await replica.transact(() =>
      takeReply(replica, batch, reply, this.now()),
    );
    const unsaved = reply.unsaved ?? [];
    const setAside = unsaved.filter(({ state }) => state !== 'held');
    // What was held behind a change that is now set aside may be able to go without it.
    (setAside.length > 0 ? setAside : unsaved).forEach(({ index }) =>
      this.#tried.add(batch[index].key),
    );

    this.#largestBatch *= 2;
    this.#done += batch.length - unsaved.length + received;
    this.#hasMore = Boolean(reply.more);
    this.#toReceive = reply.more ? (reply.left ?? Math.max(0, this.#toReceive - received)) : 0;
    if (reply.suspended) this.#suspension = new Problem('account_suspended');
    if (arrivals.length > 0) this.onArrivals(arrivals);
  }

  async #restart() {
    if (this.#hasRestarted) throw new Problem('server_failed');
    this.#hasRestarted = true;
    this.#hasMore = true;
    this.#tried.clear();
    await this.replica.transact(() => beginRecovery(this.replica));
  }

  /** Halves a failing batch down to the change at fault, and blames it if the server is well. */
  async #isolate(batch, problem) {
    this.#largestBatch = Math.ceil(batch.length / 2);
    if (batch.length > 1) return;
    await this.#exchange([]);
    this.#tried.add(batch[0].key);
    await this.replica.transact(() => {
      const edits = new Edits();
      noteUnsaved(this.replica, batch[0], { state: 'failed', code: problem.code }, edits);
      return this.replica.commit(edits);
    });
  }

  async #send(batch) {
    try {
      await this.#exchange(batch);
    } catch (problem) {
      if (problem.code === 'cursor_invalid') await this.#restart();
      else if (problem.code === 'account_suspended') {
        // Weighings further down the queue are still taken, for the office to review.
        batch.forEach(({ key }) => this.#tried.add(key));
        this.#hasMore = false;
        this.#suspension = problem;
      } else if (batch.length > 0 && BATCH_FAULTS.includes(problem.code)) {
        await this.#isolate(batch, problem);
      } else throw problem;
    }
  }

  /** Rejects with the Problem that stopped it. */
  async finish() {
    await this.replica.transact(() => this.replica.loadHeld());
    while (!this.isStopped()) {
      await continueRecovery(this.replica);
      const { batch, toSend } = await this.#nextBatch();
      if (batch.length === 0 && !this.#hasMore) break;
      const total = this.#done + toSend + this.#toReceive;
      this.onProgress(total > 0 ? { done: this.#done, total } : null);
      await this.#send(batch);
    }
    if (this.#suspension) throw this.#suspension;
  }
}
