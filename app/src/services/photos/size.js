// Enough to read a deed or see a bush, and about 200 kB on a slow link.
export const LONGEST_SIDE = 1280;
export const QUALITY = 0.7;

/** The size that a picture is shrunk to. */
export const shrunk = ({ width, height }) => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
};
