import multipart from '@fastify/multipart';
import Problem from '../../domain/Problem.js';
import { fileTooBig, MAX_FILE_BYTES } from '../../domain/spreadsheetLimits.js';

// Room for the form's boundaries and headers.
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + 64 * 1024;

/** Lets the routes of one plugin scope take a spreadsheet. */
export const acceptUploads = (scope) =>
  scope.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

/** The bytes of a request's one file. */
export const uploadedBytes = async (request) => {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw fileTooBig();
  try {
    const part = request.isMultipart() && (await request.file());
    const bytes = part && (await part.toBuffer());
    if (bytes) return bytes;
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? fileTooBig() : new Problem('bad_request');
  }
  throw new Problem('file_missing', { field: 'file' });
};
