import { newestFirst } from '@tea-grower/domain/weighingHabits';
import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

/** The inspection `reports` that the account may read, newest first. */
export default () => {
  const { listed, loading } = useRecords('inspections');
  const reports = useMemo(() => [...listed].sort(newestFirst), [listed]);
  return { reports, loading };
};
