import { useMemo } from 'react';
import { stepsByBag, withUnsentSteps } from '@tea-grower/domain/bagSteps';
import { useRecords } from '../../redux/hooks';

const isUnsent = (record) => record.sync;

/** The bags as `{ bags, byId, loading }`, in the state that this phone's unsent work leaves them. */
export default () => {
  const { listed, loading } = useRecords('bags');
  const { records: weighings } = useRecords('weighings');
  const { records: emptyings } = useRecords('bagEmptyings');
  return useMemo(() => {
    const steps = stepsByBag(weighings.filter(isUnsent), emptyings.filter(isUnsent));
    const bags = listed.map((bag) => withUnsentSteps(bag, steps.get(bag.id)));
    return { bags, byId: new Map(bags.map((bag) => [bag.id, bag])), loading };
  }, [listed, loading, weighings, emptyings]);
};
