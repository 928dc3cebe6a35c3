import resources from './resources.js';

const sample = async ({ create, users }) => {
  await create('provider', 'businesses', { name: 'Rajan Agro', phone: users.provider.phone });
  const offer = (name, priceLkr, days) =>
    create('provider', 'services', {
      name,
      priceLkr,
      unit: 'Acre',
      days,
      areas: ['Ratnapura', 'Kegalle'],
    });
  return {
    services: [
      await offer('Pruning', 14000, ['mon', 'wed', 'fri']),
      await offer('Soil testing', 2500, ['tue', 'sat']),
    ],
  };
};

export default { resources, sample };
