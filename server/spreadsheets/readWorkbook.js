import { Readable } from 'node:stream';
import readXlsxFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';
import Problem from '../../domain/Problem.js';
import { MAX_CELLS, MAX_UNPACKED_BYTES } from '../../domain/spreadsheetLimits.js';

const EXCEL_LAST_ROW = 1_048_576;

// The address of a row or a cell, and whether that element is empty.
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]{0,500}?(\/?)>/g;

const tooBig = () => new Problem('workbook_too_big', { field: 'file' });

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many cells a sheet takes in memory, where its blanks are filled in. */
const cellsIn = (xml) => {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, letters, digits, isEmpty] of xml.matchAll(ADDRESS)) {
    lastRow = Math.max(lastRow, digits);
    if (letters && !isEmpty) {
      rows = Math.max(rows, digits);
      columns = Math.max(columns, columnNumber(letters));
    }
  }
  return lastRow > EXCEL_LAST_ROW ? Infinity : lastRow + rows * columns;
};

/** read-excel-file has no limits of its own, so the file is first measured with its unzipper. */
const checkSize = (bytes) =>
  new Promise((resolve, reject) => {
    const used = { declared: 0, unpacked: 0, cells: 0 };
    const zip = Readable.from([bytes]).pipe(Parse());
    const measure = async (entry) => {
      used.declared += entry.vars.uncompressedSize;
      const chunks = [];
      for await (const chunk of entry) {
        used.unpacked += chunk.length;
        if (Math.max(used.declared, used.unpacked) > MAX_UNPACKED_BYTES) throw tooBig();
        chunks.push(chunk);
      }
      const xml = entry.path.endsWith('.xml') ? Buffer.concat(chunks).toString() : '';
      if (xml.includes('sheetData')) used.cells += cellsIn(xml);
      if (used.cells > MAX_CELLS) throw tooBig();
    };
    const measured = [];
    const fail = (error) => {
      reject(error);
      zip.destroy();
    };
    zip
      .on('entry', (entry) => measured.push(measure(entry).catch(fail)))
      .on('error', reject)
      .on('finish', () => Promise.all(measured).then(resolve));
  });

/** Whether some bytes are a zip, as an xlsx file is. */
export const isWorkbook = (bytes) => bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));

/** An xlsx file's sheets as `{ sheet, data }`: a name, and rows of cells. */
export default async (bytes) => {
  try {
    await checkSize(bytes);
    return await readXlsxFile(bytes);
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('workbook_unreadable', { field: 'file' });
  }
};
