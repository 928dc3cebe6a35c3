import { addMonths, thisMonth, today } from '@tea-grower/domain/calendar';
import requests from '@tea-grower/domain/records/requests';
import { isOpenRequest } from '@tea-grower/domain/requestStatus';
import { isGrower } from '@tea-grower/domain/roles';
import { useMemo } from 'react';
import { useAccount, useRecords } from '../../redux/hooks';

/** The months on either side of this one, as a period. */
export const monthsAround = (back, ahead) =>
  Array.from({ length: back + ahead + 1 }, (_, index) => addMonths(thisMonth(), index - back));

const soonestFirst = (list) =>
  list.sort((a, b) => (requests.shelf(a) < requests.shelf(b) ? -1 : 1));

/** Open requests, soonest first, then finished ones: a grower's of the last year, or a buyer's of today. */
export const useRequests = () => {
  const { listed, loading } = useRecords(
    'requests',
    isGrower(useAccount()) ? monthsAround(12, 3) : today(),
  );
  const ordered = useMemo(
    () => [
      ...soonestFirst(listed.filter(isOpenRequest)),
      ...soonestFirst(listed.filter((request) => !isOpenRequest(request))).reverse(),
    ],
    [listed],
  );
  return { requests: ordered, loading };
};

export const useUnanswered = () => {
  const { records } = useRecords('requests');
  return useMemo(() => soonestFirst(records.filter(({ status }) => status === 'sent')), [records]);
};
