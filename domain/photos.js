import * as z from 'zod';
import { field, list } from './fields.js';

export const MAX_PHOTOS = 10;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const PREFIX = '/photos/';

/** A photo's address follows from its id, so a record can name it before it is uploaded. */
export const photoUrlOf = (id) => PREFIX + id;

export const photoIdOf = (url) => url.slice(PREFIX.length);

const photoUrl = field(
  'text',
  z.string('photo_unknown').regex(/^\/photos\/[A-Za-z0-9_.-]{8,40}$/, 'photo_unknown'),
);

/** The field type of a record's photos. Give `min` to require some. */
export const photoUrls = (options) => list(photoUrl, { max: MAX_PHOTOS, ...options });
