import cachedBy from '../../domain/cachedBy.js';
import { dayOf } from '../../domain/calendar.js';
import { isOpenRequest, movedTo, OPEN_STATUSES } from '../../domain/requestStatus.js';

// The centres whose open requests a transaction has read, and so knows as they now stand.
const centersReadBy = cachedBy(() => new Set());

/** One query serves all the centres that a transaction has met, as it must wait for earlier writes. */
const readOpenRequests = async (tx, centerId) => {
  const read = centersReadBy(tx);
  const unread = [centerId, ...tx.knownOf('centers').keys()].filter((id) => !read.has(id));
  await tx.find('requests', { kind: 'collection' }, (query) =>
    query.where(tx.isAmong('targetId', unread)).where('status', 'in', OPEN_STATUSES),
  );
  unread.forEach((id) => read.add(id));
};

/** A weighing completes the grower's collection requests for that day. */
export default async (tx, weigher, { check, growerId, centerId, at }) => {
  if (check) return;
  if (!centersReadBy(tx).has(centerId)) await readOpenRequests(tx, centerId);
  for (const request of tx.knownOf('requests').values()) {
    const isMet =
      request?.kind === 'collection' &&
      request.growerId === growerId &&
      request.targetId === centerId &&
      request.payload.date === dayOf(at);
    if (isMet && !request.deleted && isOpenRequest(request))
      await tx.update('requests', request.id, movedTo(request, 'done', weigher, at));
  }
};
