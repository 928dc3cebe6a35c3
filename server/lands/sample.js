// About 11 metres.
const STEP = 0.0001;

const around = (lat, lng, steps) =>
  steps.map(([north, east]) => ({
    lat: Number((lat + north * STEP).toFixed(6)),
    lng: Number((lng + east * STEP).toFixed(6)),
  }));

export default async ({ create }) => {
  const add = (account, fields) =>
    create(account, 'lands', { tenure: 'owned', verification: 'submitted', ...fields });

  // prettier-ignore
  const lands = {
    main: await add('grower', {
      name: 'Udawatta',
      variety: 'TRI 2026',
      boundary: around(6.7852, 80.3751, [[0, 0], [-1, 5], [2, 8], [6, 7], [7, 2], [4, -1]]),
    }),
    second: await add('grower', {
      name: 'Galkanda',
      tenure: 'state_permit',
      variety: 'TRI 2025',
      boundary: around(6.7908, 80.3812, [[0, 0], [0, 5], [4, 6], [5, 1]]),
    }),
    b: await add('growerB', {
      name: 'Pahalawatta',
      variety: 'TRI 2027',
      boundary: around(6.1711, 80.1843, [[0, 0], [1, 6], [6, 5], [5, -1]]),
    }),
  };
  return { lands };
};
