// Names of things that Sinhala and Tamil also write in Latin letters. Capitals alone (QR) always pass.
const BORROWED =
  /\b(English|Excel|Save As|xlsx|WebP|Android|iPhone|GeoNames|Natural Earth|Open-Meteo)\b/g;

const ADDRESS_OR_CODE = /\S*(\d|:\/\/)\S*/g;

const BROKEN = /\[missing|%\{|\bundefined\b|\bnull\b|\bNaN\b|Invalid date|\[object|[௦-௯෦-෯]/;

/** The English in a Sinhala or Tamil text, leaving aside the `typed` names and notes. */
export const englishIn = (text, typed = []) =>
  typed
    .reduce((rest, name) => rest.replaceAll(name, ' '), text)
    .replace(BORROWED, ' ')
    .replace(ADDRESS_OR_CODE, ' ')
    .match(/[A-Za-z]*[a-z][A-Za-z]+|[A-Z][a-z]/g) ?? [];

/** What is wrong with a screen's words: a value or key that did not fill in, or English left over. */
export default (texts, language, typed) =>
  texts.flatMap((text) => {
    if (BROKEN.test(text)) return [`"${text}" did not fill in`];
    return language !== 'en' && englishIn(text, typed).length > 0 ? [`"${text}" has English`] : [];
  });
