import cachedBy from '../../domain/cachedBy.js';
import { dayOf } from '../../domain/calendar.js';
import { isOpenRequest, movedTo, OPEN_STATUSES } from '../../domain/requestStatus.js';

// A batch of weighings looks up each centre's open requests once.
const lookupsOf = cachedBy(() => new Map());

const openRequestsOf = async (tx, centerId) => {
  const byCenter = lookupsOf(tx);
  if (!byCenter.has(centerId)) {
    const where = { targetId: centerId, kind: 'collection' };
    byCenter.set(
      centerId,
      await tx.find('requests', where, (query) => query.where('status', 'in', OPEN_STATUSES)),
    );
  }
  return byCenter.get(centerId);
};

/** A weighing completes the grower's collection requests for that day. */
export default async (tx, weigher, { check, growerId, centerId, at }) => {
  if (check) return;
  for (const { id, growerId: requester, payload } of await openRequestsOf(tx, centerId)) {
    const request =
      requester === growerId && payload.date === dayOf(at) && (await tx.get('requests', id));
    if (request && isOpenRequest(request))
      await tx.update('requests', id, movedTo(request, 'done', weigher, at));
  }
};
