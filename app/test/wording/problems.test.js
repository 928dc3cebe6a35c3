import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import catalogue from '../../../domain/problems/index.js';
import { fromRoot } from '../../../scripts/root.js';
import { matchesIn, sourceOf } from './sources.js';
import translationFaults from './translationFaults.js';

const codes = Object.keys(catalogue);
const source = sourceOf('domain', 'server', 'app/src');

// The first argument of `new Problem`, which may choose between two codes.
const THROWN = /new Problem\(\s*(?:[^'()]*\?\s*)?'(\w+)'/g;
const THROWN_OTHERWISE = /new Problem\([^(){]*\?\s*'\w+'\s*:\s*'(\w+)'/g;
// The last argument of a zod check is its message, which is a code.
const IN_SCHEMA =
  /(?:\bz\s*\.(?:string|number|boolean|enum|array|object|looseObject|iso\.date)|\.(?:min|max|gte?|lte?|regex|refine|addIssue))\((?:[^;]{0,120}?,\s*)??'([a-z]+(?:_[a-z]+)+|required)',?\s*\)/g;

test('every problem has its sentence in all three languages', () => {
  assert.deepEqual(
    codes.flatMap((code) => translationFaults(code, catalogue[code])),
    [],
  );
});

test('every code that is thrown has a sentence', () => {
  const raised = [
    ...matchesIn(source, THROWN),
    ...matchesIn(source, THROWN_OTHERWISE),
    ...matchesIn(sourceOf('domain'), IN_SCHEMA),
  ];
  assert.ok(raised.includes('net_not_positive') && raised.includes('text_too_long'));
  assert.deepEqual(
    raised.filter((code) => !catalogue[code]),
    [],
  );
});

test('every problem is used', () => {
  const families = matchesIn(source, /Problem\(\s*`(\w+_)\$\{/g);
  const isUsed = (code) =>
    source.includes(`'${code}'`) || families.some((family) => code.startsWith(family));
  assert.deepEqual(
    codes.filter((code) => !isUsed(code)),
    [],
  );
});

test('no two subjects give one code a sentence', async () => {
  const files = readdirSync(fromRoot('domain/problems')).filter((name) => name !== 'index.js');
  const subjects = await Promise.all(
    files.map((name) => import(`../../../domain/problems/${name}`)),
  );
  const declared = subjects.flatMap((subject) => Object.keys(subject.default));
  assert.deepEqual(declared.sort(), [...codes].sort());
});
