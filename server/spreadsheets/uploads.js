import Problem from '../../domain/Problem.js';
import { fileTooBig, MAX_FILE_BYTES } from '../../domain/spreadsheetLimits.js';
import uploadsOf from '../http/uploads.js';

export const { acceptUploads, uploadedBytes } = uploadsOf({
  maxBytes: MAX_FILE_BYTES,
  tooBig: fileTooBig,
  missing: () => new Problem('file_missing', { field: 'file' }),
});
