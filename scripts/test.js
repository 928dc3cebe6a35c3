/* `npm test` runs every suite, and `npm test -- SUITE [WORD...]` one suite or some of its files. */
import { installIfNeeded } from './setUp.js';
import suites from './suites.js';

const inCi = process.env.CI === 'true';
const [chosen, ...words] = process.argv.slice(2);

if (chosen && !Object.hasOwn(suites, chosen)) {
  console.error(`There is no suite "${chosen}". Choose from: ${Object.keys(suites).join(', ')}.`);
  process.exit(2);
}

const outcomeOf = async (name) => {
  const { run, lacks, onlyInCi } = suites[name];
  const required = inCi || Boolean(chosen);
  if (onlyInCi && !required) {
    return { passed: true, text: `skipped: it downloads packages; run \`npm test -- ${name}\`` };
  }
  const reason = lacks?.();
  if (reason) return { passed: !required, text: `${required ? 'FAILED' : 'skipped'}: ${reason}` };

  console.log(`\n=== ${name} ===`);
  const start = Date.now();
  const passed = (await run(words).catch((error) => console.error(error.message))) === 0;
  const seconds = Math.round((Date.now() - start) / 1000);
  return { passed, text: `${passed ? 'passed' : 'FAILED'} in ${seconds} s` };
};

await installIfNeeded();

const outcomes = [];
for (const name of chosen ? [chosen] : Object.keys(suites)) {
  outcomes.push({ name, ...(await outcomeOf(name)) });
}

console.log(`\n${outcomes.map(({ name, text }) => `${name.padEnd(9)} ${text}`).join('\n')}`);
process.exitCode = outcomes.every(({ passed }) => passed) ? 0 : 1;
