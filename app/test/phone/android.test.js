import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import LANGUAGES from '../../../domain/languages.js';
import { neededOn } from './support/abilities.js';
import { ASSET_FOLDERS, FONTS, inApp, read } from './support/project.js';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parse = (file) => parser.parse(read(`${MAIN}/${file}`), true);
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const { manifest } = parse('AndroidManifest.xml');
const gradle = read('android/app/build.gradle');

test('every path in the Gradle files exists', () => {
  for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
    const paths = matches(read(file), /["'](\.\.\/[^"']+)["']/g);
    assert.ok(paths.length > 0);
    for (const relative of paths) {
      assert.ok(existsSync(inApp(path.join(path.dirname(file), relative))), `${file}: ${relative}`);
    }
  }
});

test('every resource is well formed, and every one that is named exists', () => {
  const files = readdirSync(inApp(`${MAIN}/res`), { recursive: true })
    .filter((name) => name.endsWith('.xml'))
    .map((name) => `res/${name.replace(path.sep, '/')}`);
  const defined = files.flatMap((file) =>
    file.startsWith('res/values')
      ? Object.entries(parse(file).resources).flatMap(([type, entries]) =>
          [entries].flat().map(({ name }) => `${type}/${name}`),
        )
      : parse(file) && file.replace(/^res\/([a-z]+).*\/(.+)\.xml$/, '$1/$2'),
  );
  const named = ['AndroidManifest.xml', ...files].flatMap((file) =>
    matches(read(`${MAIN}/${file}`), /[">]@([a-z]+\/(?!abc_)\w+)/g),
  );
  assert.deepEqual(
    named.filter((name) => !defined.includes(name)),
    [],
  );
});

test('the activity starts the component that the app registers', () => {
  const { name } = JSON.parse(read('app.json'));
  assert.ok(read(`${MAIN}/java/lk/teagrower/app/MainActivity.kt`).includes(`"${name}"`));
});

test('the permissions are exactly those that the code needs', () => {
  const asked = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), neededOn('android'));
});

test('the fonts and map tiles are linked', () => {
  const [included] = matches(gradle, /src\/assets"\)\) \{ include (.+) \}/g);
  assert.deepEqual(matches(included, /"(\w+)\/\*\*"/g).sort(), ASSET_FOLDERS.toSorted());
});

test('each font has a bold that Android can find', () => {
  for (const font of FONTS.filter((name) => !name.includes('_'))) {
    assert.ok(FONTS.includes(font.replace('.ttf', '_bold.ttf')), font);
  }
});

test('the launcher names the app as its screens do, in each language', async () => {
  for (const language of LANGUAGES) {
    const { default: common } = await import(`../../src/i18n/locales/${language}/common.js`);
    const folder = language === 'en' ? 'values' : `values-${language}`;
    assert.equal(parse(`res/${folder}/strings.xml`).resources.string['#text'], common.appName);
  }
});

test('nothing stored is copied to another phone', () => {
  assert.equal(manifest.application.allowBackup, 'false');
  const rules = parse('res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    assert.ok(
      rules[way].exclude.some(({ domain }) => domain === 'database'),
      way,
    );
  }
});

test('a release never takes the debug key', () => {
  assert.doesNotMatch(gradle, /signingConfigs\.debug|\.keystore/);
  assert.match(gradle, /if \(!hasReleaseKey\) \{\s+throw/);
});
