/** Remembers what `compute` made of each object, for as long as that object lives. */
export default (compute) => {
  const cache = new WeakMap();
  return (object) => {
    const kept = cache.get(object);
    if (kept !== undefined) return kept;
    const made = compute(object);
    cache.set(object, made);
    return made;
  };
};
