import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';
import useToday from '../../components/useToday';
import { monthsAround } from './useRequests';

/** The notices of leaf that will be ready, from today on, in no order. */
export const useComingLeaf = () => {
  const from = useToday();
  const { listed, loading } = useRecords('availability', monthsAround(0, 12));
  const notices = useMemo(() => listed.filter(({ date }) => date >= from), [listed, from]);
  return { notices, loading };
};

export const useUnacknowledgedCount = () =>
  useComingLeaf().notices.filter(({ acknowledgedBy }) => !acknowledgedBy).length;
