import { countsAsLeaf } from '@tea-grower/domain/records/weighings';
import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

/** The ids of the growers weighed on a day. */
export default (day) => {
  const { records } = useRecords('weighings', day);
  return useMemo(
    () => new Set(records.filter(countsAsLeaf).map(({ growerId }) => growerId)),
    [records],
  );
};
