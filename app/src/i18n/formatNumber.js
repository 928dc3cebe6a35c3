const formats = new Map();

/** A number in Latin digits with grouped thousands, the same in every language. */
export default (value, leastPlaces = 0, mostPlaces = Math.max(leastPlaces, 2)) => {
  const key = `${leastPlaces}-${mostPlaces}`;
  if (!formats.has(key)) {
    const places = { minimumFractionDigits: leastPlaces, maximumFractionDigits: mostPlaces };
    formats.set(key, new Intl.NumberFormat('en-US', places));
  }
  // Adding zero turns -0 into 0.
  return formats.get(key).format(value + 0);
};
