import pLimit from 'p-limit';
import * as z from 'zod';
import { count, field, flag } from '../../domain/fields.js';
import { MAX_BATCH, MAX_PAGE, unpackChanges, USUAL_PAGE } from '../../domain/wire.js';
import exchange from './exchange.js';

const run = z.object(
  {
    count: z.int('bad_request').min(1, 'bad_request').max(MAX_BATCH, 'too_big'),
    same: z.record(z.string(), z.unknown(), 'bad_request'),
    each: z.record(z.string(), z.array(z.unknown(), 'bad_request'), 'bad_request'),
    steps: z
      .record(z.string(), z.array(z.int('bad_request'), 'bad_request'), 'bad_request')
      .optional(),
  },
  'bad_request',
);

const input = {
  clock: field('integer', z.number('bad_request')),
  cursor: field('text', z.string('bad_request'), { optional: true }),
  limit: count({ min: 1, max: MAX_PAGE, initial: USUAL_PAGE }),
  count: flag(),
  resent: flag(),
  unsent: flag(),
  changes: field('json', z.array(run, 'bad_request'), { initial: [] }),
};

// Enough for a group being answered, one being written and one waiting. More would only take memory.
const BATCHES_AT_ONCE = 16;

export default async (app) => {
  const inTurn = pLimit(BATCHES_AT_ONCE);
  const config = { access: 'account', input, summary: 'Send queued changes and fetch what is new' };
  app.post('/sync', { config }, ({ actor, input: asked, log }) => {
    const answer = () =>
      exchange(app.store, actor, { ...asked, changes: unpackChanges(asked.changes) }, log);
    return asked.changes.length > 0 ? inTurn(answer) : answer();
  });
};
