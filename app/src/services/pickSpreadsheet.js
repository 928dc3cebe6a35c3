import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import Problem from '@tea-grower/domain/Problem';
import { fileTooBig, MAX_FILE_BYTES } from '@tea-grower/domain/spreadsheetLimits';

const unlessCancelled = ({ code }) => {
  if (code !== errorCodes.OPERATION_CANCELED) throw new Problem('file_not_opened');
  return [];
};

// The picker's address is short-lived, and may be a cloud file's stream, whose length Android's
// upload would misjudge. A copy also keeps the import the same as its preview.
const copyOf = async ({ uri }) => {
  const files = [{ uri, fileName: 'upload' }];
  const [copy] = await keepLocalCopy({ files, destination: 'cachesDirectory' });
  if (copy.status !== 'success') throw new Problem('file_not_opened');
  return copy.localUri;
};

/** Lets the user choose a file. Resolves with its `name` and a `form` to upload, or with null. */
export default async () => {
  // Any type, since Android's file providers disagree on what a CSV file is.
  const [file] = await pick().catch(unlessCancelled);
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) throw fileTooBig();
  const form = new FormData();
  // The server goes by the content, so the name and type need not be the real ones.
  form.append('file', {
    uri: await copyOf(file),
    name: 'upload',
    type: 'application/octet-stream',
  });
  return { name: file.name ?? '', form };
};
