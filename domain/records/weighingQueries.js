import { notAfter } from '../calendar.js';
import { derived, identifier, instant, kilograms, ref, text } from '../fields.js';
import Problem from '../Problem.js';

export const isUnanswered = (query) => query.answer === null;

export default {
  name: 'weighingQueries',
  fields: {
    weighingId: ref('weighings'),
    question: text({ max: 500 }),
    createdAt: instant({ optional: true }),
    ...derived({
      // Copied from the weighing, which a phone loads only when its receipt is opened.
      growerId: identifier(),
      growerName: text(),
      centerId: identifier(),
      factoryId: identifier(),
      weighedAt: instant(),
      netKg: kilograms(),
      answer: text({ max: 500 }),
      answeredAt: instant(),
      answeredByName: text(),
    }),
  },
  derive: (query, { user, now, madeAt, refs: { weighingId: weighing } }) => ({
    createdAt: notAfter(query.createdAt ?? madeAt, now),
    growerId: user.growerId,
    ...(weighing && {
      growerName: weighing.growerName,
      centerId: weighing.centerId,
      factoryId: weighing.factoryId,
      weighedAt: weighing.at,
      netKg: weighing.netKg,
    }),
  }),
  actions: {
    answer: {
      fields: { answer: text({ max: 500 }) },
      apply: (query, { answer }, { user, madeAt }) => {
        if (!isUnanswered(query)) throw new Problem('query_answered');
        return { answer, answeredAt: madeAt, answeredByName: user.name };
      },
    },
  },
};
