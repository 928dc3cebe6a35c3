import cachedBy from './cachedBy.js';
import { normaliseUid, readCode } from './codes.js';
import { bookKey, searchKey } from './search.js';
import { scriptOf, soundKey } from './soundKey.js';

const MIN_PHONE_DIGITS = 4;
const MIN_SOUNDS = 2;

// Kept by record, so that a change to one grower does not redo the text of the others.
const keysOf = cachedBy((grower) => ({
  grower,
  name: ` ${searchKey(grower.name)}`,
  script: scriptOf(grower.name),
  book: grower.leafBookNo ? bookKey(grower.leafBookNo) : '',
}));

const keysIn = cachedBy((growers) => growers.map(keysOf));

const soundsOf = cachedBy((keys) => ` ${soundKey(keys.name)}`);

const holdsAll = (text, parts) => {
  for (let index = 0; index < parts.length; index += 1)
    if (!text.includes(parts[index])) return false;
  return true;
};

/** Makes a function that says how well a grower matches typed text: 0 is best, and undefined is no match. */
const rankerFor = (typed) => {
  const book = bookKey(typed);
  const words = searchKey(typed).split(' ');
  const starts = words.map((word) => ` ${word}`);
  const digits = typed.replace(/[\s()-]/g, '').replace(/^(\+|00)94|^94(?=\d{9}$)/, '0');
  const mayBePhone = digits.length >= MIN_PHONE_DIGITS;
  const script = scriptOf(typed);
  const sounds = soundKey(words.join(' ')).trim();
  const soundStarts = sounds.split(' ').map((sound) => ` ${sound}`);
  const maySoundAlike = sounds.length >= MIN_SOUNDS && !/\d/.test(typed);
  return (keys) => {
    if (keys.book === book) return 0;
    const holdsWords = holdsAll(keys.name, words);
    if (holdsWords && holdsAll(keys.name, starts)) return 1;
    if (keys.book.includes(book)) return 2;
    if (mayBePhone && keys.grower.phone?.includes(digits)) return 3;
    if (holdsWords) return 4;
    const soundsAlike =
      maySoundAlike && keys.script !== script && holdsAll(soundsOf(keys), soundStarts);
    return soundsAlike ? 5 : undefined;
  };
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
      const rankOf = rankerFor(typed);
      const ranks = [];
      keysIn(growers).forEach((keys) => {
        const rank = rankOf(keys);
        if (rank !== undefined) (ranks[rank] ??= []).push(keys.grower);
      });
      return ranks.flat().slice(0, limit);
    },
  };
});
