import cachedBy from './cachedBy.js';
import { normaliseUid, readCode } from './codes.js';
import { bookKey, searchKey } from './search.js';
import { scriptOf, soundKey } from './soundKey.js';

const MIN_PHONE_DIGITS = 4;
const MIN_SOUNDS = 2;

// Kept by record, so that a change to one grower does not redo the text of the others.
const keysOf = cachedBy(({ name, leafBookNo }) => ({
  name: ` ${searchKey(name)}`,
  script: scriptOf(name),
  book: leafBookNo ? bookKey(leafBookNo) : '',
}));

const soundsOf = cachedBy((grower) => ` ${soundKey(keysOf(grower).name)}`);

/** Tests of a grower against typed text, best match first. */
const matchersFor = (typed) => {
  const book = bookKey(typed);
  const words = searchKey(typed).split(' ');
  const starts = words.map((word) => ` ${word}`);
  const digits = typed.replace(/[\s()-]/g, '').replace(/^(\+|00)94|^94(?=\d{9}$)/, '0');
  const script = scriptOf(typed);
  const sounds = soundKey(words.join(' ')).trim();
  const soundStarts = sounds.split(' ').map((sound) => ` ${sound}`);
  return [
    (keys) => keys.book === book,
    (keys) => starts.every((start) => keys.name.includes(start)),
    (keys) => keys.book.includes(book),
    digits.length >= MIN_PHONE_DIGITS && ((keys, grower) => grower.phone?.includes(digits)),
    (keys) => words.every((word) => keys.name.includes(word)),
    sounds.length >= MIN_SOUNDS &&
      !/\d/.test(typed) &&
      ((keys, grower) =>
        keys.script !== script && soundStarts.every((start) => soundsOf(grower).includes(start))),
  ].filter(Boolean);
};

const byIdIn = cachedBy((growers) => {
  const ids = new Map();
  for (const grower of growers) {
    ids.set(grower.id, grower);
    for (const id of grower.formerIds) ids.set(id, grower);
  }
  return ids;
});

const byUidIn = cachedBy((growers) => {
  const tagged = growers.filter(({ nfcTagUid }) => nfcTagUid);
  const uids = new Map(tagged.map((grower) => [normaliseUid(grower.nfcTagUid), grower]));
  uids.delete(null);
  return uids;
});

/** Finds growers in a list. Each part of the index is made once, when first used, so ask freely. */
export default cachedBy((growers) => {
  const byId = (id) => byIdIn(growers).get(id);
  const byUid = (uid) => byUidIn(growers).get(normaliseUid(uid));

  return {
    byId,
    byUid,

    byBook: (leafBookNo) => {
      const book = bookKey(leafBookNo);
      return book ? growers.find((grower) => keysOf(grower).book === book) : undefined;
    },

    /** Growers by book number, name, phone, id, code or tag UID, best match first. */
    search: (typed, limit = Infinity) => {
      if (searchKey(typed) === '') return growers.slice(0, limit);
      const known = byId(readCode(typed).id ?? typed.trim()) ?? byUid(typed);
      if (known) return [known];
      const matchers = matchersFor(typed);
      const ranks = matchers.map(() => []);
      for (const grower of growers) {
        const keys = keysOf(grower);
        ranks[matchers.findIndex((matches) => matches(keys, grower))]?.push(grower);
      }
      return ranks.flat().slice(0, limit);
    },
  };
});
