const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

// Six bits each: 96 in all.
const PREFIX_LENGTH = 16;

/** Makes ids from one random prefix and a counter, which gzip far better than UUIDs. */
export default (randomBytes) => {
  const prefix = Array.from(randomBytes(PREFIX_LENGTH), (byte) => ALPHABET[byte % 64]).join('');
  let count = 0;
  return () => {
    count += 1;
    return prefix + count.toString(36).padStart(4, '0');
  };
};
