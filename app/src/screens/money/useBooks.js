import { useMemo } from 'react';
import { useRecords } from '../../redux/hooks';

/** Everything that a grower's figures are worked out from. */
export default () => {
  const { records: leafEntries, loading } = useRecords('leafEntries');
  const { records: prices } = useRecords('prices');
  const { records: expenses } = useRecords('expenses');
  const { records: income } = useRecords('income');
  return useMemo(
    () => ({ leafEntries, prices, expenses, income, loading }),
    [leafEntries, prices, expenses, income, loading],
  );
};
