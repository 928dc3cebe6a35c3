import theme from './index';

// Roughly, at body size. Tamil letters are the widest, and its words the longest.
const widthOf = (word) => word.length * (/[\u0B80-\u0BFF]/.test(word) ? 11.5 : 9.5);

/**
 * A style that gives text at least `least` points and room for its longest word, so that what stands
 * beside it moves to the next line before a word would be broken.
 */
export default (text, least) => ({
  flexGrow: 1,
  flexBasis: theme.withText(Math.max(least, ...String(text).split(' ').map(widthOf))),
  maxWidth: '100%',
});
