import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import writeXlsxFile from 'write-excel-file/node';
import describeProblem from '../../domain/describeProblem.js';
import { MAX_FILE_BYTES, MAX_ROWS } from '../../domain/spreadsheetLimits.js';
import startServer from './support/startServer.js';

let server;
let dealer;
let centerId;

beforeEach(async () => {
  server = await startServer();
  dealer = await server.as('dealer');
  [centerId] = dealer.user.centerIds;
});
afterEach(() => server.close());

const upload = (content, { by = dealer, query = '', language } = {}) => {
  const form = new FormData();
  form.append('file', new Blob([content]), 'suppliers');
  const path = `/growers/import?centerId=${centerId}${query}`;
  return by.call('POST', path, form, language && { 'accept-language': language });
};
const preview = async (content, options) =>
  (await upload(content, { query: '&preview=true', ...options })).body;
const countGrowers = async () => (await dealer.list('/growers')).length;

const workbook = (...sheets) =>
  writeXlsxFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index}` }))).toBuffer();

const HEADER = ['Name', 'Book No', 'Phone', 'District'];
const ROWS = [
  ['W. A. Gunadasa', '0501', '0771234567', 'Galle'],
  ['ශ්‍රියානි පෙරේරා', '0502', '', ''],
  ['முருகன் செல்வம்', 'B/17', '0452223344', 'Nuwara Eliya'],
];
const csv = (rows, delimiter = ',', end = '\n') => rows.map((row) => row.join(delimiter)).join(end);
const PLAIN = csv([HEADER, ...ROWS]);
const EXPECTED = ROWS.map((row) => row.map((cell) => cell || null));
const cellsOf = ({ name, leafBookNo, phone, district }) => [name, leafBookNo, phone, district];

test('a preview adds nobody, an import adds everyone, and importing again adds nobody', async () => {
  const before = await countGrowers();
  assert.equal((await preview(PLAIN)).added, 3);
  assert.equal(await countGrowers(), before);

  assert.equal((await upload(PLAIN)).body.added, 3);
  const seen = await (await server.as('collector')).list('/growers');
  const imported = ROWS.map(([name]) => seen.find((grower) => grower.name === name));
  assert.deepEqual(imported.map(cellsOf), [
    EXPECTED[0],
    [ROWS[1][0], '0502', null, 'Ratnapura'],
    EXPECTED[2],
  ]);

  await dealer.put(`/growers/${imported[0].id}`, { name: 'Gunadasa Appuhamy' });
  await dealer.put(`/growers/${imported[2].id}`, { leafBookNo: 'B/18' });
  const { body } = await upload(PLAIN.replace('0502', '502'));
  assert.deepEqual([body.added, body.existing], [0, 3]);
  assert.equal(await countGrowers(), before + 3);
});

test('files as offices save them give the same growers', async () => {
  const files = {
    semicolons: csv([HEADER, ...ROWS], ';'),
    tabs: csv([HEADER, ...ROWS], '\t', '\r\n'),
    'a byte-order mark': `\uFEFF${PLAIN}`,
    'a title': `Suppliers; route 4, "upper"\n\n${PLAIN}`,
    'blank rows': `${csv([HEADER, ...ROWS], ',', '\n,,,\n\n')}\n \n`,
    'a repeated header and a total': csv([HEADER, ROWS[0], HEADER, ...ROWS.slice(1), ['Total', 3]]),
    'other case and spacing': PLAIN.replace('Name,Book No', ' NAME , book_no.').replace(
      'Galle',
      'GALLE ',
    ),
    'Sinhala headings': csv([['නම', 'පොත් අංකය', 'දුරකථනය', 'දිස්ත්‍රික්කය'], ...ROWS]),
    'districts in other scripts': PLAIN.replace('Galle', 'ගාල්ල').replace(
      'Nuwara Eliya',
      'நுவரெலியா',
    ),
    'other columns': csv(
      [HEADER, ...ROWS].map((row, index) => [index || 'No', ...[...row].reverse()]),
    ),
    'phones without their zero': PLAIN.replace('0771', '771').replace('0452', '94452'),
    'guarded zeros': PLAIN.replace('0501', '="0501"').replace('0502,', "'0502,-"),
    xlsx: await workbook(
      [['Notes']],
      [['Suppliers'], [], HEADER, ['W. A. Gunadasa', '0501', 771234567, 'Galle'], ...ROWS.slice(1)],
    ),
  };
  for (const [name, content] of Object.entries(files)) {
    const report = await preview(content);
    assert.deepEqual([report.problems, report.sample?.map(cellsOf)], [[], EXPECTED], name);
  }
});

test('one wrong row stops the import, and each problem is told by row in the user’s language', async () => {
  const before = await dealer.list('/growers');
  const content = csv([
    ['Route 4'],
    HEADER,
    ROWS[0],
    [],
    ['', '0601'],
    ['No Book', ''],
    ['Bad Phone', '0602', '12345', 'Atlantis'],
    ['Not Gunadasa', '501'],
    ['Not Sunil', '101'],
    ['Not Padma', '0201'],
    ['????? ???', '0603'],
    ['Rounded', '1.2E+11'],
    ['Perera', 'S.', '0604', '0771234567', 'Galle'],
  ]);

  const { status, body } = await upload(content, { language: 'ta' });

  assert.deepEqual([status, body.code, body.problemRows], [400, 'import_has_problems', 9]);
  assert.deepEqual(
    body.problems.map(({ row, code }) => `${row} ${code}`),
    [
      '5 import_name_missing',
      '6 import_book_missing',
      '7 phone_invalid',
      '7 import_district_unknown',
      '8 import_book_repeated',
      '9 import_book_held',
      '10 import_book_elsewhere',
      '11 import_letters_lost',
      '12 import_cell_converted',
      '13 import_extra_cells',
    ],
  );
  assert.equal(body.problems[0].message, describeProblem({ code: 'import_name_missing' }, 'ta'));
  assert.doesNotMatch(JSON.stringify(body), /Padma Kumari/);
  assert.deepEqual(await dealer.list('/growers'), before);
});

test('a grower registered by hand is recognised by book number and name', async () => {
  const { added, existing } = await preview('Name,Book No\nkamala  HERATH.,102');
  assert.deepEqual([added, existing], [0, 1]);
});

test('a book number that Excel made a date is a problem, not a number', async () => {
  const { problems } = await preview(
    await workbook([HEADER, ['Dated', { value: new Date('2026-01-12'), format: 'd-mmm' }]]),
  );
  assert.deepEqual(
    problems.map(({ code }) => code),
    ['import_cell_converted'],
  );
});

test('a file that cannot be used is refused with its reason', async () => {
  const good = await workbook([HEADER, ...ROWS]);
  const many = Array.from({ length: MAX_ROWS + 1 }, (_, index) => ['A', index]);
  const farCell = [HEADER, ...Array(3000).fill([]), [...Array(2000).fill(null), 'stray']];
  const long = Array.from({ length: 2300 }, (_, index) => [`${index}${'a'.repeat(30_000)}`]);
  const files = [
    ['file_not_utf8', Buffer.from(`\uFEFF${PLAIN}`, 'utf16le')],
    ['file_not_utf8', Buffer.from('Name,Book No\nJosé,1', 'latin1')],
    ['import_no_header', csv(ROWS)],
    ['import_no_header', ''],
    ['import_empty', csv([HEADER])],
    ['import_column_twice', 'Name,Book No,Full name\nA,1,B'],
    ['file_quote_open', 'Name,Book No\n"A,1\nB,2'],
    ['import_several_sheets', await workbook([HEADER, ROWS[0]], [HEADER, ROWS[1]])],
    ['workbook_unreadable', good.subarray(0, good.length / 2)],
    ['workbook_too_big', await workbook(farCell)],
    ['workbook_too_big', await workbook(long)],
    ['file_too_many_rows', csv([HEADER.slice(0, 2), ...many])],
    ['file_too_big', Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
  ];
  for (const [code, content] of files) assert.equal((await upload(content)).body.code, code);
  assert.equal(
    await dealer.refusal('POST', `/growers/import?centerId=${centerId}`, {}),
    'file_missing',
  );
});

test('only the office of that centre imports into it', async () => {
  const codeFor = async (account) =>
    (await upload(PLAIN, { by: await server.as(account) })).body.code;
  assert.equal(await codeFor('collector'), 'forbidden');
  assert.equal(await codeFor('factoryB'), 'reference_unknown');
  assert.equal(await codeFor('factory'), undefined);
});

test('two imports of one file at once add each grower once', async () => {
  const answers = await Promise.all([upload(PLAIN), upload(PLAIN)]);
  assert.deepEqual(answers.map(({ body }) => body.added).sort(), [0, 3]);
});
