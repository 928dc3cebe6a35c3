import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

/** The records that a day's routes are planned from. */
export default (date) => {
  const { listed: routes, loading } = useRecords('routes', date);
  const { records: requests } = useRecords('requests', date);
  const { records: notices } = useRecords('availability', date);
  return useMemo(
    () => ({ routes, requests, notices, loading }),
    [routes, requests, notices, loading],
  );
};
