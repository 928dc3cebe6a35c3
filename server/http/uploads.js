import multipart from '@fastify/multipart';
import Problem from '../../domain/Problem.js';

// Room for the form's boundaries and headers.
const FORM_BYTES = 64 * 1024;

/** Uploads of one file of at most `maxBytes`. `tooBig` and `missing` make the Problems to refuse with. */
export default ({ maxBytes, tooBig, missing }) => ({
  /** Lets the routes of one plugin scope take the file. */
  acceptUploads: (scope) =>
    scope.register(multipart, {
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    }),

  /** The bytes of a request's file. */
  uploadedBytes: async (request) => {
    if (Number(request.headers['content-length']) > maxBytes + FORM_BYTES) throw tooBig();
    try {
      const part = request.isMultipart() && (await request.file());
      const bytes = part && (await part.toBuffer());
      if (bytes) return bytes;
    } catch (error) {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooBig() : new Problem('bad_request');
    }
    throw missing();
  },
});
