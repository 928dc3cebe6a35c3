import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fromRoot } from '../../../scripts/root.js';
import { LIBRARIES, reactNative, scratchFolder } from './support/project.js';

const manifestOf = (name) =>
  JSON.parse(readFileSync(fromRoot(`node_modules/${name}/package.json`), 'utf8'));

const libraries = LIBRARIES.filter((name) => name !== 'react-native');
const isNative = (name) =>
  readdirSync(fromRoot(`node_modules/${name}`)).some((file) => file.endsWith('.podspec'));

const { project, dependencies } = JSON.parse((await reactNative('cli.js', 'config')).stdout);
const unlinkedOn = (platform) =>
  libraries.filter((name) => isNative(name) && !dependencies[name]?.platforms[platform]);

test('every native library is linked on Android', () => {
  assert.equal(project.android.applicationId, 'lk.teagrower.app');
  assert.deepEqual(unlinkedOn('android'), []);
});

test('every native library but ML Kit is linked on iOS', () => {
  assert.equal(project.ios.xcodeProject.name, 'TeaGrower.xcodeproj');
  assert.deepEqual(unlinkedOn('ios'), ['react-native-vision-camera-barcode-scanner']);
});

test('the native libraries that others stand on are declared, or they would not be linked', () => {
  const needed = libraries.flatMap((name) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = manifestOf(name);
    return Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta[peer]?.optional);
  });
  assert.deepEqual(
    needed.filter((peer) => peer !== 'react-native' && isNative(peer) && !libraries.includes(peer)),
    [],
  );
});

test('codegen runs for every library, and registers the date picker only as a view', async (t) => {
  const folder = scratchFolder(t);
  await reactNative('scripts/generate-codegen-artifacts.js', '-p', '.', '-t', 'all', '-o', folder);

  const generated = `${folder}/build/generated/ios/ReactCodegen`;
  const isGenerated = (spec) =>
    [spec, `react/renderer/components/${spec}`].some((name) => existsSync(`${generated}/${name}`));
  const specs = libraries
    .map((name) => manifestOf(name).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map((config) => config.name);
  assert.deepEqual(
    specs.filter((spec) => !isGenerated(spec)),
    [],
  );
  // Listed as a module too, it crashes iOS at launch: see patches/.
  assert.doesNotMatch(readFileSync(`${generated}/RCTModuleProviders.mm`, 'utf8'), /RNDatePicker/);
  assert.match(
    readFileSync(`${generated}/RCTThirdPartyComponentsProvider.mm`, 'utf8'),
    /RNDatePicker/,
  );
});
