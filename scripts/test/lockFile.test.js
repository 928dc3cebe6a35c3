import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fromRoot } from '../root.js';

test('the lock file names no registry, so it installs from whichever one is set', () => {
  assert.doesNotMatch(readFileSync(fromRoot('package-lock.json'), 'utf8'), /"resolved": "\w+:/);
});
