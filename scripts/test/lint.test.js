import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { fromRoot } from '../root.js';

const eslint = new ESLint({ cwd: fromRoot() });

const rulesBrokenBy = async (filePath, code) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map((message) => message.ruleId);
};

const refuses = (rule, filePath, code) =>
  test(`${rule} refuses \`${code}\` in ${filePath}`, async () => {
    assert.ok((await rulesBrokenBy(filePath, code)).includes(rule));
  });

refuses('import/no-cycle', 'domain/Problem.js', "import { x } from './changes.js';");
refuses('import/no-restricted-paths', 'domain/x.js', "import '../app/index.js';");
refuses('import/no-restricted-paths', 'server/x.js', "import '../app/index.js';");
refuses('import/no-restricted-paths', 'app/src/redux/x.js', "import '../components/Wordmark';");
refuses('import/no-restricted-paths', 'app/src/themes/x.js', "import '../components/Wordmark';");
refuses('import/no-nodejs-modules', 'domain/x.js', "import 'node:fs';");
refuses('no-restricted-imports', 'domain/x.js', "import 'react';");
refuses('no-restricted-imports', 'app/src/sync/x.js', "import 'react-native';");
refuses('no-restricted-syntax', 'domain/x.js', '[].toSorted();');
refuses('no-restricted-syntax', 'app/src/sync/x.js', 'new Map().values().map(String);');
refuses('no-restricted-syntax', 'app/src/i18n/x.js', 'new Intl.PluralRules();');
refuses('no-undef', 'app/src/api/x.js', "new URL('/');");
refuses('no-undef', 'domain/x.js', 'structuredClone({});');

for (const jsx of [
  '<T>Save</T>',
  '<T>සුරකින්න</T>',
  "<T>{ok ? t('a.b') : 'Save'}</T>",
  "<T label='Save' />",
  "<T accessibilityHint={name + ' kg'} />",
]) {
  refuses('local/no-literal-text', 'app/src/screens/X.js', jsx);
}

test('translated text, figures and punctuation pass', async () => {
  const jsx = "<T icon='leaf' label={t('a.b')}>{kind === 'own' && t('a.c')} · 12</T>";
  assert.ok(!(await rulesBrokenBy('app/src/screens/X.js', jsx)).includes('local/no-literal-text'));
});
