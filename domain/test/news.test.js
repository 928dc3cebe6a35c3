import assert from 'node:assert/strict';
import { test } from 'node:test';
import newsOf from '../news.js';

const topicsFor = (role, ...arrivals) =>
  newsOf(arrivals, { id: 'me', role }).map(({ topic }) => topic);

const moved = (kind, field, from, to) => ({
  kind,
  before: from && { [field]: from },
  record: { [field]: to },
});

test('many weighings are one item, for their grower only', () => {
  const arrivals = Array.from({ length: 300 }, () => ({
    kind: 'weighings',
    record: { netKg: 0.1 },
  }));
  const [{ count, kg }, ...others] = newsOf(arrivals, { role: 'grower' });
  assert.deepEqual([count, kg, others], [300, 30, []]);
  assert.deepEqual(topicsFor('collector', ...arrivals), []);
});

test('each side hears of the other’s moves, and not of its own from another phone', () => {
  for (const [arrival, toGrower, toInspector] of [
    [moved('requests', 'status', undefined, 'sent'), [], ['request']],
    [moved('requests', 'status', 'sent', 'cancelled'), [], ['cancelled']],
    [moved('requests', 'status', 'sent', 'accepted'), ['answer'], []],
    [moved('requests', 'status', 'done', 'done'), [], []],
    [moved('lands', 'verification', 'draft', 'submitted'), [], ['request']],
    [moved('lands', 'verification', 'submitted', 'verified'), ['decision'], []],
    [{ kind: 'weighings', before: { voided: false }, record: { voided: true } }, ['voided'], []],
    [{ kind: 'messages', record: { senderId: 'me' } }, [], []],
    [{ kind: 'messages', record: { senderId: 'them' } }, ['message'], ['message']],
  ]) {
    assert.deepEqual(topicsFor('grower', arrival), toGrower);
    assert.deepEqual(topicsFor('inspector', arrival), toInspector);
  }
});
