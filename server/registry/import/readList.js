import { setImmediate as letOthersRun } from 'node:timers/promises';
import chunks from '../../../domain/chunks.js';
import Problem from '../../../domain/Problem.js';
import { MAX_ROWS, tooManyRows } from '../../../domain/spreadsheetLimits.js';
import readCsv from '../../spreadsheets/readCsv.js';
import readWorkbook, { isWorkbook } from '../../spreadsheets/readWorkbook.js';
import { columnsOf, fieldHeadedBy, findHeader, looseKey } from './headings.js';
import readRow, { textOf } from './readRow.js';

const TOTALS = ['total', 'grand total', 'sub total', 'එකතුව', 'மொத்தம்'].map(looseKey);

const refusal = (code) => new Problem(code, { field: 'file' });

const hasHeader = (rows) => findHeader(rows) >= 0;

const readTable = async (bytes) => {
  const sheets = isWorkbook(bytes)
    ? (await readWorkbook(bytes)).map(({ data }) => data)
    : [readCsv(bytes, hasHeader)];
  const tables = sheets.filter(hasHeader);
  if (tables.length === 0) throw refusal('import_no_header');
  if (tables.length > 1) throw refusal('import_several_sheets');
  return tables[0];
};

/** Blank rows, headings repeated on each page and lines of totals name no grower. */
const namesGrower = (cells, columns) => {
  const texts = Object.values(columns).map((index) => textOf(cells[index]));
  const first = texts.find(Boolean);
  const isHeading = fieldHeadedBy(cells[columns.leafBookNo]) === 'leafBookNo';
  return first !== undefined && !isHeading && !TOTALS.includes(looseKey(first));
};

/** A supplier list's rows as `{ row, values, problems }`, numbered as a spreadsheet shows them. */
export default async (bytes) => {
  const table = await readTable(bytes);
  const start = findHeader(table);
  const header = table[start];
  const columns = columnsOf(header);
  const filled = [...table.keys()].filter(
    (index) => index > start && table[index].some(Boolean) && namesGrower(table[index], columns),
  );
  if (filled.length === 0) throw refusal('import_empty');
  if (filled.length > MAX_ROWS) throw tooManyRows();

  const rows = [];
  for (const indexes of chunks(filled)) {
    for (const index of indexes) {
      rows.push({ row: index + 1, ...readRow(table[index], columns, header.length) });
    }
    await letOthersRun();
  }
  return rows;
};
