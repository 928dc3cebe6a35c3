import DISTRICTS from '@tea-grower/domain/districts';
import map from '../../assets/map.json';

const all = map.towns.map(([name, lat, lng]) => ({
  name,
  lat,
  lng,
  isDistrict: DISTRICTS.includes(name),
}));

/** Towns that share a district's name, and so have a translation, then the rest by size. */
export default [
  ...all.filter((town) => town.isDistrict),
  ...all.filter((town) => !town.isDistrict),
];
