import cachedBy from './cachedBy.js';
import normalisePhone from './phone.js';
import { searchKey } from './search.js';
import { soundKey } from './soundKey.js';

// A shorter skeleton, such as that of one given name, matches too many people.
const MIN_SOUNDS = 5;

// `K. A. Perera`, `කේ. පෙරේරා` and `K Perera`.
const INITIALS = /(?<=^|[ .])(?:[^ .]{1,4}\.|[a-z](?= |$))/g;

const keysOf = cachedBy(({ name }) => {
  const words = searchKey(name)
    .replace(INITIALS, '')
    .split(/[ .,]+/)
    .filter(Boolean);
  return {
    words: [...words].sort().join(' '),
    sounds: words.map(soundKey).sort().join(''),
  };
});

/** Whether two names may be one person's: apart from initials and word order, or across scripts. */
const haveLikeNames = (one, other) => {
  const [a, b] = [keysOf(one), keysOf(other)];
  if (a.words === '') return false;
  return a.words === b.words || (a.sounds.length >= MIN_SOUNDS && a.sounds === b.sounds);
};

/**
 * The growers who may be the person described, by name or phone, those who match in both first.
 * It is only ever a warning: families share a phone, and villages share names.
 */
export default (person, growers) => {
  const phone = person.phone && normalisePhone(person.phone);
  const [both, either] = [[], []];
  for (const grower of growers) {
    const byName = haveLikeNames(person, grower);
    const byPhone = Boolean(phone) && grower.phone === phone;
    if (grower.id !== person.id && (byName || byPhone)) {
      (byName && byPhone ? both : either).push(grower);
    }
  }
  return [...both, ...either];
};
