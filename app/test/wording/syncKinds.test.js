import assert from 'node:assert/strict';
import { test } from 'node:test';
import kinds from '../../../domain/records/index.js';
import sync from '../../src/i18n/locales/en/sync.js';

test('the sync sheet has a name for every kind of record', () => {
  assert.deepEqual(
    Object.keys(kinds).filter((kind) => !sync.kinds[kind]),
    [],
  );
});
