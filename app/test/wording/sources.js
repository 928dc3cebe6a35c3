import { readdirSync, readFileSync } from 'node:fs';
import { fromRoot } from '../../../scripts/root.js';

const NOT_PRODUCT = /(^|\/)(node_modules|test|locales|problems)\//;

/** The text of the product's code under some folders, without its tests and translations. */
export const sourceOf = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(fromRoot(folder), { recursive: true })
        .map((name) => name.replaceAll('\\', '/'))
        .filter((name) => name.endsWith('.js') && !NOT_PRODUCT.test(name))
        .map((name) => readFileSync(fromRoot(`${folder}/${name}`), 'utf8')),
    )
    .join('\n');

/** The different first groups of a pattern's matches. */
export const matchesIn = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(([, found]) => found)),
];
