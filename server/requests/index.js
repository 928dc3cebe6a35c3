import { addDays, today } from '../../domain/calendar.js';
import availability from './availability.js';
import requests from './requests.js';

const sample = async ({ create, change, services }) => {
  const tomorrow = addDays(today(), 1);
  await create('grower', 'requests', {
    kind: 'collection',
    payload: { date: tomorrow, estimatedKg: 25 },
    lat: 6.7902,
    lng: 80.3811,
  });
  await create('grower', 'availability', { date: tomorrow, kg: 25 });

  const order = (service, date) =>
    create('grower', 'requests', { kind: 'service', payload: { serviceId: service.id, date } });
  const { id } = await order(services[0], addDays(today(), -9));
  for (const status of ['accepted', 'done'])
    await change('provider', 'requests', 'update', id, { status });
  await order(services[1], addDays(today(), 4));
};

export default { resources: [requests, availability], sample };
