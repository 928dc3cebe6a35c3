import { XLSX_TYPE } from '@tea-grower/domain/spreadsheetLimits';

// The browser may ask where to save before it reads the file.
const KEEP_MS = 60_000;

export default async (bytes, name) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: XLSX_TYPE }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
