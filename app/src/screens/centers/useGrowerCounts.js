import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

/** Gives a function from a centre's id to its number of growers. */
export default () => {
  const { records } = useRecords('growers');
  return useMemo(() => {
    const counts = new Map();
    for (const { centerId } of records) counts.set(centerId, (counts.get(centerId) ?? 0) + 1);
    return (centerId) => counts.get(centerId) ?? 0;
  }, [records]);
};
