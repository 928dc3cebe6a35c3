import resource from './centers.js';

const sample = async ({ users, create }) => {
  const staff = { dealerId: users.dealer.id, collectorIds: [users.collector.id] };
  const centers = {
    main: await create('factory', 'centers', {
      name: 'Kuruwita',
      lat: 6.7771,
      lng: 80.3686,
      ...staff,
    }),
    other: await create('factory', 'centers', { name: 'Pelmadulla', lat: 6.6235, lng: 80.5424 }),
    b: await create('factoryB', 'centers', {
      name: 'Baddegama',
      lat: 6.1652,
      lng: 80.1782,
      collectorIds: [users.collectorB.id],
    }),
  };
  return { centers };
};

export default { resources: [resource], sample };
