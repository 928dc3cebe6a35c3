import Problem from '@tea-grower/domain/Problem';
import { fileTooBig, MAX_FILE_BYTES } from '@tea-grower/domain/spreadsheetLimits';

const chooseFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: '.csv,.tsv,.txt,.xlsx' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export default async () => {
  const file = await chooseFile();
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) throw fileTooBig();
  // A copy, so that what is imported is what was previewed, even if the file is saved again.
  const bytes = await file.arrayBuffer().catch(() => {
    throw new Problem('file_not_opened');
  });
  const form = new FormData();
  form.append('file', new Blob([bytes]), file.name);
  return { name: file.name, form };
};
