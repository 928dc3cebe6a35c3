import districtNames from '../../../domain/districtNames.js';
import DISTRICTS from '../../../domain/districts.js';
import { parseFields } from '../../../domain/parseFields.js';
import Problem from '../../../domain/Problem.js';
import growers from '../../../domain/records/growers.js';
import { looseKey } from './headings.js';

const DISTRICT_BY_NAME = new Map([
  ...DISTRICTS.flatMap((district) =>
    [district, `${district} district`, districtNames.si[district], districtNames.ta[district]].map(
      (name) => [looseKey(name), district],
    ),
  ),
  ['rathnapura', 'Ratnapura'],
  ['kaluthara', 'Kalutara'],
  ['kegalla', 'Kegalle'],
  ['moneragala', 'Monaragala'],
]);

const NOTHING = /^(?:[-–—.]*|#?n\/?a|nil|none|null|nan)$/i;
const LOST_LETTERS = /\?\?|\uFFFD/;
const ROUNDED = /^\d(?:\.\d+)?E\+\d+$/i;
const SHOWN_LENGTH = 60;

/** A cell as text, without the marks (`="007"`, `'007`) that keep a spreadsheet off its zeros. */
export const textOf = (cell) =>
  (cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? ''))
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1');

const readNumeral = (text, cell) => {
  if (cell instanceof Date || ROUNDED.test(text)) throw new Problem('import_cell_converted');
  return text.replace(/^(\d+)\.0+$/, '$1');
};

const READERS = {
  name: (text) => {
    if (/^[-–—.]*$/.test(text)) throw new Problem('import_name_missing');
    if (LOST_LETTERS.test(text)) throw new Problem('import_letters_lost');
    return text;
  },
  leafBookNo: (text, cell) => {
    if (NOTHING.test(text)) throw new Problem('import_book_missing');
    return readNumeral(text, cell);
  },
  phone: (text, cell) => (NOTHING.test(text) || text === '0' ? null : readNumeral(text, cell)),
  district: (text) => {
    if (NOTHING.test(text)) return null;
    const district = DISTRICT_BY_NAME.get(looseKey(text));
    if (!district) throw new Problem('import_district_unknown');
    return district;
  },
};

/** One row as a grower's `values`, and its `problems`: each a code with the cell's field and value. */
export default (cells, columns, width) => {
  if (cells.slice(width).some(textOf)) {
    return { values: {}, problems: [{ code: 'import_extra_cells', params: {} }] };
  }
  const values = {};
  const problems = [];
  for (const [field, read] of Object.entries(READERS)) {
    const cell = cells[columns[field]];
    const text = textOf(cell);
    try {
      const input = { [field]: read(text, cell) };
      Object.assign(values, parseFields({ [field]: growers.fields[field] }, input, { now: '' }));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems.push({ ...error.toJSON(), field, value: text.slice(0, SHOWN_LENGTH) });
    }
  }
  return { values, problems };
};
