/** Remembers what `compute` made of each object, for as long as that object lives. */
export default (compute) => {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) cache.set(object, compute(object));
    return cache.get(object);
  };
};
