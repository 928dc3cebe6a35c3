import Problem from './Problem.js';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_ROWS = 50_000;

/** An xlsx file is a zip, and a small one can unpack to gigabytes. */
export const MAX_UNPACKED_BYTES = 64 * MEGABYTE;

/** Rows times columns, counting the blanks before the furthest filled cell. */
export const MAX_CELLS = 3_000_000;

export const fileTooBig = () =>
  new Problem('file_too_big', { field: 'file', megabytes: MAX_FILE_MEGABYTES });

export const tooManyRows = () =>
  new Problem('file_too_many_rows', { field: 'file', rows: MAX_ROWS });
