import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fromRoot } from '../../../scripts/root.js';
import { reactNative, run, scratchFolder } from './support/project.js';

const HERMESC = fromRoot(
  `node_modules/hermes-compiler/hermesc/${
    { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
      process.platform
    ]
  }`,
);

for (const platform of ['android', 'ios']) {
  test(`the release bundle for ${platform} builds, and Hermes compiles it`, async (t) => {
    const folder = scratchFolder(t);
    const bundle = `${folder}/index.js`;
    await reactNative(
      'cli.js',
      'bundle',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false', '--max-workers', '2'],
      ...['--entry-file', 'index.js', '--bundle-output', bundle, '--assets-dest', folder],
      ...['--sourcemap-output', `${bundle}.map`],
    );
    await run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

    assert.ok(existsSync(`${bundle}.hbc`));
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const forBrowsers = /node_modules.react-(native-web|dom)[\\/]|app.src.*\.web\.js$/;
    assert.deepEqual(
      sources.filter((source) => forBrowsers.test(source)),
      [],
    );
  });
}
