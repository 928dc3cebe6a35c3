import { useMemo } from 'react';
import { ledgerOf } from '@tea-grower/domain/money/ledger';
import growerIndex from '@tea-grower/domain/growerIndex';
import { useRecords } from '../../redux/hooks';

/**
 * A month's `ledger` and its `weighings`, from what this phone holds, for all growers or for one.
 * The ledger is empty while `loading`: a part of it must not pass for the whole.
 */
export default (month, growerId) => {
  const { records: allWeighings, loading: loadingWeighings } = useRecords('weighings', month);
  const { records: allPayouts, loading: loadingPayouts } = useRecords('payouts', month);
  const { records: prices } = useRecords('prices');
  const { records: growers } = useRecords('growers');
  const loading = loadingWeighings || loadingPayouts;
  return useMemo(() => {
    const { byId } = growerIndex(growers);
    const wanted = (records) =>
      growerId ? records.filter((record) => record.growerId === growerId) : records;
    const [weighings, payouts] = [allWeighings, allPayouts].map(wanted);
    const ledger = loading ? [] : ledgerOf({ weighings, prices, payouts, growerOf: byId });
    return { ledger, weighings, loading };
  }, [allWeighings, allPayouts, prices, growers, growerId, loading]);
};
