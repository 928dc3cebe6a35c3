import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import LANGUAGES from '../../../domain/languages.js';
import { neededOn } from './support/abilities.js';
import { ASSET_FOLDERS, FONTS, inApp, read } from './support/project.js';

const { objects, rootObject } = parse(read('ios/TeaGrower.xcodeproj/project.pbxproj'));
const info = plist.parse(read('ios/TeaGrower/Info.plist'));

const all = (kind) => Object.values(objects).filter(({ isa }) => isa === kind);
const targetSettings = all('XCBuildConfiguration')
  .map(({ buildSettings }) => buildSettings)
  .filter((settings) => settings.INFOPLIST_FILE);

/** The repository's files under a group. CocoaPods makes those in Pods/. */
const filesIn = (id, folder) => {
  const { children, path: own = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>' || own === 'Pods') return [];
  const here = path.join(folder, own);
  return children ? children.flatMap((child) => filesIn(child, here)) : [here];
};

test('every file that the Xcode project and its images name exists', () => {
  const catalog = 'ios/TeaGrower/Images.xcassets';
  const images = readdirSync(inApp(catalog))
    .filter((name) => name.endsWith('set'))
    .flatMap((set) =>
      JSON.parse(read(`${catalog}/${set}/Contents.json`)).images.map(
        ({ filename }) => `${catalog}/${set}/${filename}`,
      ),
    );
  const files = [
    ...filesIn(objects[rootObject].mainGroup, 'ios'),
    ...targetSettings.map((settings) => `ios/${settings.INFOPLIST_FILE}`),
    ...images,
  ];
  assert.ok(files.includes(path.join('ios/TeaGrower/AppDelegate.swift')));
  assert.deepEqual(
    files.filter((file) => !existsSync(inApp(file))),
    [],
  );
});

test('the app delegate starts the component that the app registers', () => {
  const { name } = JSON.parse(read('app.json'));
  assert.ok(read('ios/TeaGrower/AppDelegate.swift').includes(`withModuleName: "${name}"`));
});

test('the fonts and map tiles are copied into the app, and the fonts declared', () => {
  const copied = all('PBXResourcesBuildPhase')[0].files.map(
    (id) => objects[objects[id].fileRef].path,
  );
  const folders = ASSET_FOLDERS.filter((name) => name !== 'fonts');
  const wanted = [...FONTS, ...folders.map((name) => `../src/assets/${name}`)];
  assert.deepEqual(
    wanted.filter((name) => !copied.includes(name)),
    [],
  );
  assert.deepEqual(info.UIAppFonts.toSorted(), [...FONTS, 'MaterialDesignIcons.ttf'].sort());
});

test('each permission that the code needs, and no other, has its reason in each language', () => {
  const isReason = (key) => key.endsWith('UsageDescription');
  assert.deepEqual(Object.keys(info).filter(isReason).sort(), neededOn('ios'));
  for (const language of LANGUAGES) {
    const strings = read(`ios/TeaGrower/${language}.lproj/InfoPlist.strings`);
    const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map((match) => match[1]);
    assert.deepEqual(keys.filter(isReason).sort(), neededOn('ios'), language);
  }
});

test('both configurations may read NFC tags, on an iOS that the camera supports', () => {
  assert.equal(targetSettings.length, 2);
  assert.match(read('ios/Podfile'), /^platform :ios, '15\.5'$/m);
  for (const settings of targetSettings) {
    assert.equal(String(settings.IPHONEOS_DEPLOYMENT_TARGET), '15.5');
    assert.deepEqual(plist.parse(read(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)), {
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
  }
});
