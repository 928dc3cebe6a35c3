/**
 * Compiles a function that makes an object with some fixed `names` from a `source`. Each value is the
 * code that `codeOf(value, index)` gives, where `value` is the code of the source's value of that name.
 * It may use `scope`, and must hold no input. One loop for objects of every shape is several times
 * slower, as V8 then builds each a property at a time.
 */
export default (names, codeOf, scope) => {
  const properties = names
    .map((name) => JSON.stringify(name))
    .map((key, index) => `${key}: ${codeOf(`source[${key}]`, index)}`);
  // eslint-disable-next-line no-new-func
  return new Function('scope', `return (source) => ({ ${properties} })`)(scope);
};
