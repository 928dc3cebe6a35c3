import compareText from './compareText.js';
import Problem from './Problem.js';
import { bookKey } from './search.js';

const FIRST_BOOK_NO = '0001';

// The last run of digits counts up, and whatever surrounds it names the series: `KW/017`.
const COUNTER = /\d+(?=\D*$)/;

const following = (leafBookNo) =>
  COUNTER.test(leafBookNo)
    ? leafBookNo.replace(COUNTER, (digits) =>
        String(BigInt(digits) + 1n).padStart(digits.length, '0'),
      )
    : `${leafBookNo}1`;

const booksOf = (growers) => growers.map(({ leafBookNo }) => leafBookNo).filter(Boolean);

const firstFreeFrom = (leafBookNo, growers) => {
  const taken = new Set(booksOf(growers).map(bookKey));
  let free = leafBookNo;
  while (taken.has(bookKey(free))) free = following(free);
  return free;
};

/** The highest number of the series that has the most books. */
const latestOf = (books) => {
  const series = new Map();
  let largest = { size: 0 };
  for (const book of books.filter((one) => COUNTER.test(one))) {
    const name = book.replace(COUNTER, '#');
    const count = Number(COUNTER.exec(book)[0]);
    const one = series.get(name) ?? { size: 0, count: -1 };
    series.set(
      name,
      Object.assign(one, { size: one.size + 1 }, count > one.count && { count, book }),
    );
    if (one.size > largest.size) largest = one;
  }
  return largest.book;
};

/** The next free book number, in the centre's own series if it has one. */
export const suggestBookNo = (growers, centerId) => {
  const neighbours = growers.filter((grower) => grower.centerId === centerId);
  const latest = latestOf(booksOf(neighbours)) ?? latestOf(booksOf(growers));
  return firstFreeFrom(latest ?? FIRST_BOOK_NO, growers);
};

/** The refusal of a number that one of a factory's `growers` has. */
export const bookNumberTaken = (leafBookNo, growers) =>
  new Problem('book_number_taken', {
    field: 'leafBookNo',
    number: leafBookNo,
    free: firstFreeFrom(leafBookNo, growers),
  });

/** Refuses a number that any of `growers` has, other than the one with `id`. */
export const checkBookNo = ({ id, leafBookNo }, growers) => {
  if (!leafBookNo) return;
  const key = bookKey(leafBookNo);
  const others = growers.filter((grower) => grower.id !== id);
  if (booksOf(others).some((book) => bookKey(book) === key)) {
    throw bookNumberTaken(leafBookNo, others);
  }
};

const DIGITS = /\d+/g;
const PLAIN_NUMBER = /^\d{1,20}$/;

const padded = (digits) => digits.padStart(20, '0');

const sortKeyOf = (leafBookNo) => {
  if (!leafBookNo) return '\uFFFF';
  // Most books are plain numbers, which need none of bookKey's five passes.
  return PLAIN_NUMBER.test(leafBookNo)
    ? padded(leafBookNo)
    : bookKey(leafBookNo).replace(DIGITS, padded);
};

/** Growers, or rows about them, as their book numbers count, 9 before 10, and last with none. */
export const inBookOrder = (growers) =>
  growers
    .map((grower) => ({
      grower,
      key: sortKeyOf(grower.leafBookNo),
      id: grower.growerId ?? grower.id,
    }))
    .sort((one, other) => compareText(one.key, other.key) || compareText(one.id, other.id))
    .map(({ grower }) => grower);
