import { sumOf } from './decimal.js';
import { isGrower } from './roles.js';
import { isUnread } from './threads.js';

const became = (field, values, { record, before }) =>
  values.includes(record[field]) && before?.[field] !== record[field];

const ANSWERS = ['accepted', 'in_progress', 'done', 'rejected'];

const toGrower = {
  weighings: ({ record, before }) => {
    if (!before) return !record.voided && { topic: 'weighing', kg: record.netKg };
    return record.voided && !before.voided && { topic: 'voided', kg: record.netKg };
  },
  requests: (arrival) => became('status', ANSWERS, arrival) && { topic: 'answer' },
  lands: (arrival) =>
    became('verification', ['verified', 'rejected'], arrival) && {
      topic: 'decision',
      name: arrival.record.name,
    },
};

const toOthers = {
  requests: (arrival, user) => {
    // A factory sees every centre's requests, which are its collectors' to answer.
    if (user.role === 'factory') return false;
    const name = arrival.record.growerName;
    if (became('status', ['sent'], arrival)) return { topic: 'request', name };
    return (
      arrival.before && became('status', ['cancelled'], arrival) && { topic: 'cancelled', name }
    );
  },
  lands: (arrival) =>
    became('verification', ['submitted'], arrival) && {
      topic: 'request',
      name: arrival.record.growerName,
    },
};

const messageNews = ({ record, before }, user) =>
  !before &&
  isUnread(record, user) && {
    topic: 'message',
    name: isGrower(user) ? record.otherName : record.growerName,
  };

/**
 * What a sync's arrivals ({ kind, record, before }) tell an account, summed up by topic:
 * [{ topic, count, kg, name }]. Only moves that are someone else's to make are news.
 */
export default (arrivals, user) => {
  const rules = { ...(isGrower(user) ? toGrower : toOthers), messages: messageNews };
  const items = arrivals.map((arrival) => rules[arrival.kind]?.(arrival, user)).filter(Boolean);
  return [...new Set(items.map(({ topic }) => topic))].map((topic) => {
    const same = items.filter((item) => item.topic === topic);
    return { topic, count: same.length, kg: sumOf(same, ({ kg = 0 }) => kg), name: same[0].name };
  });
};
