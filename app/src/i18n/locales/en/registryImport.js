export default {
  title: 'Import a supplier list',
  intro:
    'Choose an Excel or CSV file with the columns “Name” and “Book No”. “Phone” and “District” are optional. You will see a preview before anything is added.',
  limits: 'Up to %{rows} rows and %{megabytes} MB. Importing needs a connection.',
  center: 'Add them to this centre',
  noCenter: 'Add a collection centre first. Imported growers belong to one.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  added: 'New growers',
  existing: 'Already registered',
  problemRows: 'Rows to correct',
  correct: 'Nothing is added until every row is right. Correct the file, then choose it again.',
  nothingNew: 'Everyone in this file is already registered.',
  row: 'Row %{row}',
  more: 'And %{rows} more rows.',
  apply: {
    one: 'Add 1 grower',
    other: 'Add %{number} growers',
  },
  done: 'Growers added: %{number}',
};
