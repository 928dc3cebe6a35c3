import { disableTypes, imageSize, types } from 'image-size';
import Problem from '../../domain/Problem.js';

// Never SVG, which can carry script.
const MEDIA_TYPES = { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp' };

// A small file can unpack to a picture that fills a phone's memory.
const MAX_PIXELS = 65_000_000;

disableTypes(types.filter((type) => !MEDIA_TYPES[type]));

const headerOf = (bytes) => {
  try {
    return imageSize(bytes);
  } catch {
    return {};
  }
};

/** A photo's media type, read from its content. Its name and stated type count for nothing. */
export default (bytes) => {
  const { type, width, height } = headerOf(bytes);
  const isPhoto = MEDIA_TYPES[type] && width * height > 0 && width * height <= MAX_PIXELS;
  if (!isPhoto) throw new Problem('photo_not_image', { field: 'file' });
  return MEDIA_TYPES[type];
};
