import { parse } from 'csv-parse/sync';
import Problem from '../../domain/Problem.js';
import { MAX_ROWS, tooManyRows } from '../../domain/spreadsheetLimits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 20_000;

// Allows for a title, and a blank line after every row.
const MAX_LINES = 2 * MAX_ROWS + 1000;

const OPTIONS = {
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const decode = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem('file_not_utf8', { field: 'file' });
  }
};

/**
 * A CSV file's rows of cells, with blank rows kept so that row numbers are the spreadsheet's.
 * The delimiter is the one with which `isUnderstood(rows)` accepts the opening rows.
 */
export default (bytes, isUnderstood) => {
  const text = decode(bytes);
  const opening = text.slice(0, OPENING_LENGTH);
  const delimiter = DELIMITERS.find((candidate) =>
    isUnderstood(
      parse(opening, { ...OPTIONS, delimiter: candidate, skip_records_with_error: true }),
    ),
  );
  if (!delimiter) return [];
  if (text.split(/\r{0,2}\n|\r/, MAX_LINES + 1).length > MAX_LINES) throw tooManyRows();
  try {
    return parse(text, { ...OPTIONS, delimiter });
  } catch (error) {
    throw new Problem('file_quote_open', { field: 'file', row: error.records + 1 });
  }
};
