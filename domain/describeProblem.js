import catalogue from './problems/index.js';

const show = (value) => (typeof value === 'number' ? value.toLocaleString('en-US') : value);

/** A problem's sentence. A code from a newer server falls back on the sentence it came with. */
export default ({ code, params = {}, message }, language) =>
  catalogue[code]?.[language].replace(/%\{(\w+)\}/g, (_, name) => show(params[name])) ??
  message ??
  catalogue.server_failed[language];
