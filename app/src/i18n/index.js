import { createContext, useContext } from 'react';
import translatorFor from './translatorFor';

export { translatorFor };

/** Each language's name in its own script, which is the same whatever the interface language. */
export const LANGUAGE_NAMES = { si: 'සිංහල', ta: 'தமிழ்', en: 'English' };

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export const LanguageContext = createContext('en');

/** The translator for the interface language. It changes only when the language does. */
export const useT = () => translatorFor(useContext(LanguageContext));
