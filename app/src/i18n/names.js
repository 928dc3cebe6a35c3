import { searchKey } from '@tea-grower/domain/search';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Orders names alphabetically within each script, the same under any interface language. */
export const compareNames = (one, other) => collator.compare(one, other);

export const sortByName = (items, nameOf = (item) => item.name) =>
  [...items].sort((one, other) => compareNames(nameOf(one), nameOf(other)));

/** Records as a field's options, in order of name. */
export const optionsByName = (records) =>
  sortByName(records).map(({ id, name }) => ({ value: id, label: name }));

/**
 * A search over some items, which keeps those whose texts hold every word typed. The texts are
 * prepared at the first search, and not again for each letter.
 */
export const searchOver = (items, textsOf) => {
  let keys;
  return (query) => {
    const words = searchKey(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    keys ??= items.map((item) => searchKey([textsOf(item)].flat().join(' ')));
    return items.filter((_, index) => words.every((word) => keys[index].includes(word)));
  };
};
