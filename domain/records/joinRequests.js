import { choice, derived, identifier, instant, note, ref, text } from '../fields.js';
import Problem from '../Problem.js';
import { bookNumber } from './growers.js';

export const isUnanswered = ({ status }) => status === 'pending';

const answer = (status, fields) => ({
  fields,
  apply: (request, values) => {
    if (!isUnanswered(request)) throw new Problem('join_answered');
    return { ...values, status };
  },
});

/** A grower's request to supply a centre. It carries what the office may know of them meanwhile. */
export default {
  name: 'joinRequests',
  fields: {
    centerId: ref('centers', { fixed: true }),
    ...derived({
      status: choice(['pending', 'accepted', 'declined'], { initial: 'pending' }),
      askedAt: instant(),
      growerId: identifier(),
      growerName: text(),
      phone: text(),
      factoryId: identifier(),
      centerName: text(),
      leafBookNo: text(),
      reason: note(),
    }),
  },
  derive: (request, { user, madeAt, refs: { centerId: center } }) => ({
    askedAt: madeAt,
    growerId: user.growerId,
    growerName: user.name,
    phone: user.phone,
    factoryId: center.factoryId,
    centerName: center.name,
  }),
  actions: {
    accept: answer('accepted', { leafBookNo: bookNumber() }),
    decline: answer('declined', { reason: note() }),
  },
};
