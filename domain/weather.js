export const FORECAST_DAYS = 7;

// About 5 km. One forecast serves every land in a cell, and its source never learns where a land is.
const CELLS_IN_DEGREE = 20;

/** The middle of the grid cell that holds a position. */
export const cellOf = ({ lat, lng }) => ({
  lat: Math.round(lat * CELLS_IN_DEGREE) / CELLS_IN_DEGREE,
  lng: Math.round(lng * CELLS_IN_DEGREE) / CELLS_IN_DEGREE,
});

/** A day's rain in a word: 'dry', 'showers', 'heavy', or 'unknown' when the source gave no figure. */
export const rainfallOf = ({ rainMm }) => {
  if (rainMm === null) return 'unknown';
  if (rainMm < 1) return 'dry';
  return rainMm < 25 ? 'showers' : 'heavy';
};
