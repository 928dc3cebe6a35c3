import Problem from './Problem.js';
import { BUYER_ROLES, isGrower } from './roles.js';

export const STATUSES = ['sent', 'accepted', 'in_progress', 'done', 'rejected', 'cancelled'];

/** The roles that answer each kind of request. */
const TARGET_ROLES = {
  collection: BUYER_ROLES,
  subsidy: ['inspector'],
  service: ['provider'],
};

/** From each status, the statuses that may follow and who may move a request there. */
const MOVES = {
  sent: { accepted: 'target', rejected: 'target', cancelled: 'grower' },
  accepted: { in_progress: 'target', done: 'target', rejected: 'target' },
  in_progress: { done: 'target', rejected: 'target' },
};

export const OPEN_STATUSES = Object.keys(MOVES);

export const isOpenRequest = ({ status }) => OPEN_STATUSES.includes(status);

const sideOf = (user, request) => {
  if (isGrower(user)) return 'grower';
  return TARGET_ROLES[request.kind].includes(user.role) ? 'target' : null;
};

// A subsidy is granted by an inspection report, never by hand.
const needsInspection = (request, status) => request.kind === 'subsidy' && status === 'done';

/** The statuses that an account may move a request to now. */
export const movesFor = (user, request) =>
  Object.entries(MOVES[request.status] ?? {})
    .filter(([status, side]) => side === sideOf(user, request) && !needsInspection(request, status))
    .map(([status]) => status);

export const checkMove = (user, request, status) => {
  if (movesFor(user, request).includes(status)) return;
  if (request.status === 'cancelled') throw new Problem('request_cancelled');
  if (status === 'cancelled' && isGrower(user)) throw new Problem('request_answered');
  throw new Problem('request_move_refused', { field: 'status' });
};

/** The fields of a request that has reached a status. A weighing or an inspection moves it unchecked. */
export const movedTo = (request, status, user, at) => ({
  status,
  timeline: [...request.timeline, { status, at, by: user.name }],
});
