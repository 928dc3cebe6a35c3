import { inBookOrder } from '@tea-grower/domain/bookNumbers';
import cachedBy from '@tea-grower/domain/cachedBy';
import { useMemo } from 'react';
import { optionsByName, sortByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';

const sorted = cachedBy(inBookOrder);

/** The growers on this phone in book order, and their centres by name. */
export default () => {
  const { records, listed, loading } = useRecords('growers');
  const centerRecords = useRecords('centers').records;
  const centers = useMemo(() => sortByName(centerRecords), [centerRecords]);
  return {
    loading,
    /** With refused registrations, which `records` leaves out. */
    listed: sorted(listed),
    records,
    centers,
    centerOptions: optionsByName(centers),
    centerNameOf: ({ centerId }) => centers.find(({ id }) => id === centerId)?.name,
  };
};
