import requests from '@tea-grower/domain/records/requests';

/** The screen and params that show a request. One that the server never took opens as its form. */
export const destinationOf = (request) => {
  const params = { id: request.id, day: requests.shelf(request) };
  const isAddressed = Boolean(request.targetId ?? request.district);
  return request.sync?.state === 'refused' && !isAddressed
    ? ['NewRequest', { ...params, kind: request.kind }]
    : ['Request', params];
};

export const availabilityDestinationOf = ({ id, date }) => ['AvailabilityForm', { id, day: date }];
