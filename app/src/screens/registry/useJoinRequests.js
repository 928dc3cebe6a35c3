import compareText from '@tea-grower/domain/compareText';
import { isUnanswered } from '@tea-grower/domain/records/joinRequests';
import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

const oldestFirst = (requests) => [...requests].sort((a, b) => compareText(a.askedAt, b.askedAt));

/** The requests to join that await the office, with those whose answer has not been sent. */
export const useOpenRequests = () => {
  const { listed, loading } = useRecords('joinRequests');
  const requests = useMemo(
    () => oldestFirst(listed.filter((request) => isUnanswered(request) || request.sync)),
    [listed],
  );
  return { requests, loading };
};

export const useUnansweredCount = () =>
  useRecords('joinRequests').records.filter(isUnanswered).length;

/** A grower's unanswered request, or else their latest. */
export const useOwnRequest = () => {
  const { records } = useRecords('joinRequests');
  return records.find(isUnanswered) ?? oldestFirst(records).at(-1);
};
