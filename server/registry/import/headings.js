import Problem from '../../../domain/Problem.js';
import { searchKey } from '../../../domain/search.js';

/** Text as offices mean it: whatever its case, spacing and punctuation. */
export const looseKey = (text) => searchKey(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const numbered = (...nouns) =>
  nouns.flatMap((noun) => ['no', 'number', 'num'].map((word) => `${noun} ${word}`));

const HEADINGS = {
  name: [
    ...['name', 'full name', 'name with initials', 'grower', 'grower name', 'supplier name'],
    ...['name of supplier', 'නම', 'වගාකරුගේ නම', 'සැපයුම්කරුගේ නම', 'பெயர்', 'வழங்குநர் பெயர்'],
  ],
  leafBookNo: [
    ...numbered('book', 'leaf book', 'pass book'),
    ...['book', 'පොත් අංකය', 'දළු පොත් අංකය', 'புத்தக இலக்கம்', 'புத்தக இல', 'புத்தக எண்'],
  ],
  phone: [
    ...numbered('phone', 'telephone', 'tel', 'mobile', 'contact'),
    ...['phone', 'telephone', 'tel', 'mobile', 'දුරකථනය', 'දුරකථන අංකය'],
    ...['தொலைபேசி', 'தொலைபேசி இலக்கம்', 'தொலைபேசி எண்'],
  ],
  district: ['district', 'දිස්ත්‍රික්කය', 'மாவட்டம்'],
};

const FIELD_BY_HEADING = new Map(
  Object.entries(HEADINGS).flatMap(([field, names]) =>
    names.map((name) => [looseKey(name), field]),
  ),
);

const ROWS_SEARCHED = 50;
const LONGEST_HEADING = 60;

/** The field that a cell is the heading of, if any. */
export const fieldHeadedBy = (cell) =>
  typeof cell === 'string' && cell.length <= LONGEST_HEADING
    ? FIELD_BY_HEADING.get(looseKey(cell))
    : undefined;

const isHeader = (cells) => {
  const fields = cells.map(fieldHeadedBy);
  return fields.includes('name') && fields.includes('leafBookNo');
};

/** The index of the row of headings, under any title, or -1. */
export const findHeader = (rows) => rows.slice(0, ROWS_SEARCHED).findIndex(isHeader);

/** Each field's column index. Columns with other headings are ignored. */
export const columnsOf = (header) => {
  const columns = {};
  for (const [index, cell] of header.entries()) {
    const field = fieldHeadedBy(cell);
    if (field in columns) {
      const first = header[columns[field]];
      throw new Problem('import_column_twice', { field: 'file', first, second: cell });
    }
    if (field) columns[field] = index;
  }
  return columns;
};
