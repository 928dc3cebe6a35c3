import { englishIn } from '../../../e2e/tour/wordingFaults.js';
import { matchesIn } from './sources.js';

const SCRIPTS = { si: /[\u0D80-\u0DFF]/, ta: /[\u0B80-\u0BFF]/ };

const PLACEHOLDER = /%\{(\w+)\}/g;

const placeholdersOf = (text) => matchesIn(text, PLACEHOLDER).sort().join();

const wordsOf = (text) => text.replace(PLACEHOLDER, ' ');

/** What is wrong with one string's `{ en, si, ta }`. Date patterns are not words, so pass `isWords`. */
export default (name, texts, isWords = true) => {
  const absent = ['en', 'si', 'ta'].filter((language) => !texts[language]?.trim());
  if (absent.length > 0) return [`${name} is missing in ${absent.join(', ')}`];
  return Object.entries(SCRIPTS).flatMap(([language, script]) => {
    const text = texts[language];
    const words = wordsOf(text);
    const checks = {
      'has other placeholders': placeholdersOf(text) !== placeholdersOf(texts.en),
      'is not translated': isWords && englishIn(wordsOf(texts.en)).length > 0 && !script.test(text),
      'has English in it': isWords && englishIn(words).length > 0,
      'has letters of another script': /[^\P{L}\p{ASCII}]/u.test(
        words.replace(new RegExp(script, 'g'), ''),
      ),
    };
    return Object.keys(checks)
      .filter((fault) => checks[fault])
      .map((fault) => `${name} ${fault} in ${language}`);
  });
};
