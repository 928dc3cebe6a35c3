import describeProblem from '@tea-grower/domain/describeProblem';
import LANGUAGES from '@tea-grower/domain/languages';
import { I18n } from 'i18n-js';
import dateFormats from './dateFormats';
import * as en from './locales/en';
import * as si from './locales/si';
import * as ta from './locales/ta';
import formatNumber from './formatNumber';

// The constructor would make a deep copy of every string at each start.
const i18n = Object.assign(new I18n(), { translations: { en, si, ta } });

const createTranslator = (language) => {
  const translate = (key, values) => i18n.t(key, { ...values, locale: language });
  const plain = new Map();
  const t = (key, values) => {
    if (values) return translate(key, values);
    if (!plain.has(key)) plain.set(key, translate(key));
    return plain.get(key);
  };
  // Lists call these for every row, so they fill a pattern that is looked up once.
  const withUnit = (key) => {
    const pattern = t(key, { value: '#' });
    return (text) => pattern.replace('#', text);
  };
  const inKg = withUnit('common.kgValue');
  const inRupees = withUnit('common.rupeesValue');
  return Object.assign(t, dateFormats(language, t), {
    language,
    number: formatNumber,
    kg: (value) => inKg(formatNumber(value, 1, 2)),
    rupees: (value) =>
      `${value < 0 ? '−' : ''}${inRupees(formatNumber(Math.abs(value), Number.isInteger(value) ? 0 : 2, 2))}`,
    district: (district) => t(`districts.${district}`),
    role: (role) => t(`common.roles.${role}`),
    problem: (problem) => describeProblem(problem, language),
  });
};

const translators = Object.fromEntries(LANGUAGES.map((code) => [code, createTranslator(code)]));

/** `t(key, values)` for one language, with that language's formatters as its properties. */
export default (language) => translators[language];
