// Positions are { lat, lng } in degrees, on a sphere of the Earth's mean radius.
const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two positions. */
export const metresBetween = (from, to) => {
  const halfChord = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    halfChord(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * halfChord(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** The box around some positions. */
export const boundsOf = (positions) => {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  };
};
