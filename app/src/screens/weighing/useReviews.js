import { mayAccept } from '@tea-grower/domain/records/weighings';
import { newestFirst } from '@tea-grower/domain/weighingHabits';
import { useMemo } from 'react';
import { useAccount, useRecords } from '../../redux/hooks';

/** The weighings, of any date, that wait for this account's word. */
export default () => {
  const account = useAccount();
  const { records, loading } = useRecords('weighings');
  const reviews = useMemo(
    () => records.filter((one) => one.review && mayAccept(account, one)).sort(newestFirst),
    [records, account],
  );
  return { reviews, loading };
};
