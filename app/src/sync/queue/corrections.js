import { QUEUE } from '../storage/layout.js';
import { isRefused, UNTRIED } from './entries.js';

/** Only a change that the server is known not to hold may be altered. */
export const isCorrectable = (entry) => isRefused(entry) && !entry.unsure;

/**
 * Folds later edits or a deletion into a record's refused create or edit. `entries` are that
 * record's, in order, and the result is added to `edits`.
 */
export const foldCorrections = (entries, edits) => {
  const at = entries.findIndex(
    (entry) => isCorrectable(entry) && ['create', 'update'].includes(entry.op),
  );
  if (at < 0) return;
  const [refused, ...later] = entries.slice(at);
  const drop = (dropped) => dropped.forEach(({ key }) => edits.remove(QUEUE, key));
  const updates = later.filter(({ op }) => op === 'update');

  if (later.some(({ op }) => op === 'delete')) {
    drop(refused.op === 'create' ? entries : [refused, ...updates]);
  } else if (updates.length > 0) {
    // The server remembers a refused key, so the correction travels under the last edit's.
    const { key, record } = updates.at(-1);
    const fields = Object.assign({}, refused.fields, ...updates.map((update) => update.fields));
    drop([refused, ...updates]);
    edits.put(QUEUE, key, { ...refused, ...UNTRIED, key, fields, record });
  }
};
