import requests from '@tea-grower/domain/records/requests';

/** Whether the server refused the request itself, and not a later move. Only the server addresses one. */
export const wasNeverTaken = ({ sync, targetId, district }) =>
  sync?.state === 'refused' && !targetId && !district;

/** The screen and params that show a request. One that the server never took opens as its form. */
export const destinationOf = (request) => {
  const params = { id: request.id, day: requests.shelf(request) };
  return wasNeverTaken(request)
    ? ['NewRequest', { ...params, kind: request.kind }]
    : ['Request', params];
};

export const availabilityDestinationOf = ({ id, date }) => ['AvailabilityForm', { id, day: date }];
