import { addMonths, thisMonth, today } from '@tea-grower/domain/calendar';
import compareText from '@tea-grower/domain/compareText';
import requests from '@tea-grower/domain/records/requests';
import { isOpenRequest } from '@tea-grower/domain/requestStatus';
import { isGrower } from '@tea-grower/domain/roles';
import { useMemo } from 'react';
import { useAccount, useRecords } from '../../redux/hooks';

/** The months on either side of this one, as a period. */
export const monthsAround = (back, ahead) =>
  Array.from({ length: back + ahead + 1 }, (_, index) => addMonths(thisMonth(), index - back));

const soonestFirst = (list) =>
  list.sort((a, b) => compareText(requests.shelf(a), requests.shelf(b)));

/**
 * Open requests, soonest first, then finished ones. Finished collections are history: a grower gets
 * the last year's, and a buyer today's.
 */
export const useRequests = () => {
  const { listed: atHand } = useRecords('requests');
  const { listed: recent, loading } = useRecords(
    'requests',
    isGrower(useAccount()) ? monthsAround(12, 3) : today(),
  );
  const ordered = useMemo(() => {
    const all = [...new Map([...atHand, ...recent].map((one) => [one.id, one])).values()];
    return [
      ...soonestFirst(all.filter(isOpenRequest)),
      ...soonestFirst(all.filter((request) => !isOpenRequest(request))).reverse(),
    ];
  }, [atHand, recent]);
  return { requests: ordered, loading };
};

export const useUnanswered = () => {
  const { records } = useRecords('requests');
  return useMemo(() => soonestFirst(records.filter(({ status }) => status === 'sent')), [records]);
};
