import writeExcelFile from 'write-excel-file/node';
import { inBookOrder } from '../../domain/bookNumbers.js';
import Problem from '../../domain/Problem.js';
import readLedger from './readLedger.js';
import { SEAL_SHEET, sealRun } from './runSeal.js';
import WORDS from './sheetWords.js';

// Typed as text, so that book 0101 keeps its zero and a name that starts with = is no formula.
const textCell = (value) => (value === null ? null : { type: String, value, format: '@' });

const sheetOf = (name, rows, { texts, numbers }, language) => {
  const numberCell = (value, field) =>
    value === null
      ? textCell(WORDS.pending[language])
      : { type: Number, value, format: field === 'run' ? '0' : '#,##0.00' };
  const fields = [...texts, ...numbers];
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: fields.map((field) => ({ width: field.endsWith('Name') ? 30 : 18 })),
    data: [
      fields.map((field) => ({ value: WORDS[field][language], fontWeight: 'bold', wrap: true })),
      ...rows.map((row) => [
        ...texts.map((field) => textCell(row[field])),
        ...numbers.map((field) => numberCell(row[field], field)),
      ]),
    ],
  };
};

const texts = ['leafBookNo', 'growerName', 'centerName', 'month'];

/** A month's ledger as an xlsx file. */
export const ledgerFile = async (store, actor, { month }, language) => {
  const { price, ledger } = await readLedger(store.read(), actor, month);
  const rows = ledger.map((line) => ({ ...line, month, pricePerKg: price?.pricePerKg ?? null }));
  const numbers = ['kg', 'pricePerKg', 'amountLkr', 'settledLkr', 'waitingKg'];
  return writeExcelFile([sheetOf(month, rows, { texts, numbers }, language)]).toBuffer();
};

/** One run as an xlsx file. A dealer's holds their centres' payouts only, and so has no seal. */
export const runFile = async (store, actor, { month, run: number }, language) => {
  const reader = store.read();
  const place = { factoryId: actor.factoryId, month };
  const run = await reader.findOne('payoutRuns', { ...place, number });
  if (!run) throw new Problem('not_found');
  const all = await reader.find('payouts', { ...place, run: number });
  const payouts = inBookOrder(all.filter((one) => store.resources.payouts.isVisible(one, actor)));
  const numbers = ['run', 'kg', 'pricePerKg', 'amountLkr', 'payLkr'];
  const sheets = [sheetOf(month, payouts, { texts, numbers }, language)];
  if (actor.role === 'factory') {
    const price = await reader.findOne('prices', place);
    const lines = sealRun(store.secret, { price, run, payouts });
    sheets.push({ sheet: SEAL_SHEET, data: lines.map((line) => [textCell(line)]) });
  }
  return writeExcelFile(sheets).toBuffer();
};
