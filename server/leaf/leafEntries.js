import { dayOf } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import leafEntries from '../../domain/records/leafEntries.js';
import { serverId } from '../ids.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const entryOf = ({ id, growerId, factoryId, at, netKg, grade, review, voided, voidReason }) => ({
  id: serverId('leaf', id),
  source: 'weighing',
  weighingId: id,
  date: dayOf(at),
  kg: netKg,
  growerId,
  factoryId,
  grade,
  review,
  voided,
  voidReason,
});

/** Writes a new weighing into its grower's leaf book. A check is of leaf that is already there. */
export const enterWeighing = (tx, weighing) => {
  if (!weighing.check) tx.insert('leafEntries', entryOf(weighing));
};

export const reenterWeighing = async (tx, weighing) => {
  const entry = entryOf(weighing);
  if (!weighing.check) await tx.update('leafEntries', entry.id, entry);
};

const ownEntryOnly = {
  roles: ['grower'],
  prepare: ({ before }) => {
    if (before.source !== 'self') throw new Problem('entry_verified');
  },
};

export default defineResource(leafEntries, {
  audience: ({ growerId }) => [channel.grower(growerId)],
  create: { roles: ['grower'] },
  update: ownEntryOnly,
  delete: ownEntryOnly,
});
