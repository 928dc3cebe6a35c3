import * as z from 'zod';
import { choice, derived, field, identifier, instant, text } from '../fields.js';
import Problem from '../Problem.js';

/** The roles that growers write to. */
export const ADVISER_ROLES = ['inspector', 'provider'];

/** A thread is named after its grower record and the inspector's or provider's account. */
export const threadIdOf = ({ growerId, otherId }) => `${growerId}:${otherId}`;

const THREAD_ID = /^[\w.-]{1,100}:[\w.-]{1,100}$/;

export default {
  name: 'messages',
  fields: {
    threadId: field('text', z.string('invalid_value').regex(THREAD_ID, 'invalid_value'), {
      fixed: true,
    }),
    text: text({ max: 2000 }),
    at: instant({ optional: true, fixed: true }),
    ...derived({
      senderId: identifier(),
      growerId: identifier(),
      otherId: identifier(),
      readAt: instant(),
      // For each side, who may not be able to look the other up.
      growerName: text(),
      otherName: text(),
      otherRole: choice(ADVISER_ROLES),
    }),
  },

  derive: ({ threadId, at }, { user, madeAt }) => {
    const [growerId, otherId] = threadId.split(':');
    return { growerId, otherId, senderId: user.id, at: at ?? madeAt };
  },

  actions: {
    read: {
      fields: {},
      apply: (message, values, { user, madeAt }) => {
        if (message.senderId === user.id) throw new Problem('forbidden');
        return { readAt: message.readAt ?? madeAt };
      },
    },
  },
};
