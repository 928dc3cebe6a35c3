import { useMemo } from 'react';
import { addDays } from '@tea-grower/domain/calendar';
import lorriesOf, { lorryDayOf } from '@tea-grower/domain/lorries';
import { totalsOf } from '@tea-grower/domain/receipt';
import Button from '../../components/Button';
import Line from '../../components/Line';
import PeriodStepper from '../../components/PeriodStepper';
import RecordList from '../../components/RecordList';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecords } from '../../redux/hooks';
import useToday from '../../components/useToday';
import BothWaysNotices from './BothWaysNotices';
import CheckButton from './CheckButton';
import LorryCard from './LorryCard';
import useBags from './useBags';

const collectorOf = (lorry) => lorry.collectorId;

/** The day at the gate. The factory sees every lorry, and a collector their own. */
const FactoryGateScreen = ({ navigation, route }) => {
  const t = useT();
  const account = useAccount();
  const today = useToday();
  const day = route.params?.day ?? today;
  const { records, loading } = useRecords('weighings', [addDays(day, -1), day, addDays(day, 1)]);
  const weighings = useMemo(
    () => records.filter((one) => lorryDayOf(one, records) === day),
    [records, day],
  );
  const { records: users } = useRecords('users');
  const bagsById = useBags().byId;
  const isClerk = account.role === 'factory';
  const mayCheck = isClerk && day === today;

  const lorries = useMemo(() => {
    const nameOf = ({ collectorId, stops }) =>
      users.find(({ id }) => id === collectorId)?.name ?? stops[0]?.weigherName ?? '';
    const shown = lorriesOf(weighings).filter((one) => isClerk || one.collectorId === account.id);
    return sortByName(shown.map((lorry) => ({ ...lorry, name: nameOf(lorry) })));
  }, [weighings, users, isClerk, account.id]);
  const direct = totalsOf(weighings.filter(({ stage }) => isClerk && stage === 'factory_gate'));

  return (
    <RecordList
      title={t('bags.gate.title')}
      toolbar={
        <PeriodStepper
          value={day}
          onChange={(next) => navigation.setParams({ day: next === today ? undefined : next })}
        />
      }
      header={
        (direct.count > 0 || lorries.length > 0) && (
          <>
            {direct.count > 0 && (
              <Line
                label={t('bags.gate.direct', { number: direct.count })}
                value={t.kg(direct.netKg)}
              />
            )}
            {isClerk && <BothWaysNotices weighings={weighings} />}
            {lorries.length > 0 && (
              <Text variant='small' color='muted'>
                {t('bags.gate.basis')}
              </Text>
            )}
          </>
        )
      }
      records={lorries}
      keyOf={collectorOf}
      loading={loading}
      emptyIcon='truck-outline'
      emptyHint={t('bags.gate.empty')}
      renderRow={(lorry) => <LorryCard lorry={lorry} bagsById={bagsById} mayCheck={mayCheck} />}
      footer={
        mayCheck && (
          <>
            <CheckButton variant='filled' />
            <Button
              variant='outlined'
              icon='scale'
              label={t('weighing.direct')}
              onPress={() => navigation.navigate('Weigh')}
            />
          </>
        )
      }
    />
  );
};

export default FactoryGateScreen;
