import { UNTRIED } from './queue/entries.js';
import Edits from './storage/Edits.js';
import { JOURNAL, QUEUE, RECORDS, SEEN } from './storage/layout.js';

/*
 * After the server is restored from a backup, `meta.recovery` goes through three steps, each of which
 * can be cut short and run again:
 *   requeue   the journal goes back in front of the queue
 *   download  everything comes afresh, and the ids that come are noted under SEEN
 *   sweep     the records that did not come are dropped
 */

const REQUEUE_AT_ONCE = 2000;

export const beginRecovery = (replica) =>
  replica.commit(new Edits(), { recovery: 'requeue', cursor: null });

const requeueSome = async (replica, name) => {
  await replica.disk.load([name]);
  const rows = replica.disk.loaded.get(name).list.slice(0, REQUEUE_AT_ONCE);
  if (rows.length === 0) return replica.disk.drop([name]);
  const edits = new Edits();
  for (const row of rows) {
    edits.put(QUEUE, row.key, { ...row, record: null, spawned: null, resent: true, ...UNTRIED });
    edits.remove(name, row.key);
  }
  return replica.commit(edits);
};

const requeueStep = async (replica) => {
  const [name] = replica.disk.names(JOURNAL);
  if (name) return requeueSome(replica, name);
  await replica.disk.drop(replica.disk.names(SEEN));
  return replica.commit(new Edits(), { recovery: 'download' });
};

const sweepFolder = async (replica, name) => {
  await replica.disk.load([name, SEEN + name]);
  const seen = replica.rowsOf(SEEN + name);
  const lost = [...replica.rowsOf(name).keys()].filter((id) => !seen.has(id));
  await replica.commit(lost.reduce((edits, id) => edits.remove(name, id), new Edits()));
  replica.release();
};

/** Does the steps that need no server, in small turns so that saves are not kept waiting. */
export const continueRecovery = async (replica) => {
  const { disk } = replica;
  while (disk.meta.recovery === 'requeue') await replica.transact(() => requeueStep(replica));
  if (disk.meta.recovery !== 'sweep') return;
  for (const name of disk.names(RECORDS)) await replica.transact(() => sweepFolder(replica, name));
  await replica.transact(async () => {
    await replica.commit(new Edits(), { recovery: null });
    await disk.drop(disk.names(SEEN));
  });
};
