import { Platform } from 'react-native';
import theme from './index';

const { fonts } = theme;

const SINHALA = /[\u0D80-\u0DFF]/;
const TAMIL = /[\u0B80-\u0BFF]/;

const EVERY_FONT = `${Object.values(fonts).join(', ')}, sans-serif`;

/**
 * The font family for some text. No bundled font has every script, and a phone takes only one
 * family, so the text's own script decides. A browser falls through the list letter by letter.
 */
export default (text, language) => {
  if (Platform.OS === 'web') return EVERY_FONT;
  if (SINHALA.test(text)) return fonts.si;
  return TAMIL.test(text) ? fonts.ta : fonts[language];
};
