import { ANY_ID } from './fields.js';

// What QR codes and NFC tags hold: `TG1-G-<id>`. docs/weighing.md describes the format.

const VERSION = '1';
const LETTERS = { grower: 'G', growerTag: 'T', bag: 'B' };

/** How every code begins, of any version and with Caps Lock on or off. */
export const CODE_START = /^(TG|tg)(\d)-/;

const codeOf = (type) => (id) => `TG${VERSION}-${LETTERS[type]}-${id}`;

/** The text of a grower's QR code. */
export const growerCode = codeOf('grower');

/** The text on a grower's NFC tag. Unlike a QR code, a tag can be replaced. */
export const growerTagCode = codeOf('growerTag');

/** The text on a bag's NFC tag or label. */
export const bagCode = codeOf('bag');

const swapCase = (text) =>
  text.replace(/[a-z]/gi, (letter) => (letter < 'a' ? letter.toLowerCase() : letter.toUpperCase()));

/**
 * Reads scanned text as { type, id }. The type is 'grower', 'growerTag' or 'bag'; or, with no id,
 * 'newer' for a later version of the format and 'foreign' for anything else.
 */
export const readCode = (scanned) => {
  const trimmed = scanned.trim();
  const [start, mark, version] = CODE_START.exec(trimmed) ?? [];
  if (!start || version < VERSION) return { type: 'foreign' };
  if (version > VERSION) return { type: 'newer' };
  // A USB scanner is a keyboard, so Caps Lock inverts every letter that it types.
  const rest = (mark === 'tg' ? swapCase(trimmed) : trimmed).slice(start.length);
  const type = Object.keys(LETTERS).find((name) => rest.startsWith(`${LETTERS[name]}-`));
  const id = rest.slice(2);
  return type && ANY_ID.test(id) ? { type, id } : { type: 'foreign' };
};

/** A tag's UID in capital hex with no separators, however a reader spells it; or null. */
export const normaliseUid = (spelling) => {
  const hex = spelling.replace(/[\s:-]/g, '').toUpperCase();
  return /^(?:[0-9A-F]{2}){4,10}$/.test(hex) ? hex : null;
};
