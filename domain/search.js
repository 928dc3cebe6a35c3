const INVISIBLE = /[\u200B-\u200D\u2060\uFEFF\u00AD]/g;

/** Text as it is compared: the same however its joiners, vowel signs, case and spaces were typed. */
export const searchKey = (text) =>
  text.replace(INVISIBLE, '').normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

/** A book number as it is compared: `007` and `7` are one book, as spreadsheets drop the zeros. */
export const bookKey = (leafBookNo) =>
  searchKey(leafBookNo)
    .replaceAll(' ', '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
