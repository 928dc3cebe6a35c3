import Problem from '../../domain/Problem.js';
import { sign } from '../ids.js';
import readWorkbook, { isWorkbook } from '../spreadsheets/readWorkbook.js';

/*
 * A run's exported file has a second sheet that holds the whole run, signed by the server. The file
 * that the office paid from can so put the run back exactly, after a restore has lost it.
 */

export const SEAL_SHEET = 'tea-grower';

const signatureOf = (secret, lines) => sign(secret, `run/${lines.join('\n')}`);

const pick = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

// With its author and fingerprint, the price's create is a plain repeat when a phone sends it again.
const PRICE_FIELDS = ['id', 'factoryId', 'month', 'pricePerKg', 'createdBy', 'fingerprint'];
const ROW_FIELDS = [
  'growerId',
  'centerId',
  'kg',
  'amountLkr',
  'payLkr',
  'growerName',
  'leafBookNo',
  'centerName',
];

/** The sheet's lines of text. */
export const sealRun = (secret, { price, run, payouts }) => {
  const lines = [
    { price: pick(price, PRICE_FIELDS), ...pick(run, ['id', 'number', 'at']) },
    ...payouts.map((payout) => pick(payout, ROW_FIELDS)),
    // In base64, which no spreadsheet program will tidy and nobody will take for a list to edit.
  ].map((line) => Buffer.from(JSON.stringify(line)).toString('base64'));
  return [`seal ${signatureOf(secret, lines)}`, ...lines];
};

/** The run in an exported file: { id, number, at, price, rows }. */
export const unsealRun = async (secret, file) => {
  const sheets = isWorkbook(file) ? await readWorkbook(file) : [];
  const { data = [] } = sheets.find(({ sheet }) => sheet === SEAL_SHEET) ?? {};
  const [seal, ...lines] = data.map(([cell]) => cell);
  if (seal !== `seal ${signatureOf(secret, lines)}`) {
    throw new Problem('run_file_invalid', { field: 'file' });
  }
  const [run, ...rows] = lines.map((line) => JSON.parse(Buffer.from(line, 'base64')));
  return { ...run, rows };
};
