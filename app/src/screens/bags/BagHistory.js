import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { stepsByBag } from '@tea-grower/domain/bagSteps';
import { monthOf } from '@tea-grower/domain/calendar';
import Badge from '../../components/Badge';
import Empty from '../../components/Empty';
import Heading from '../../components/Heading';
import PeriodStepper from '../../components/PeriodStepper';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import paramsOf from '../weighing/paramsOf';

const ICONS = {
  fill: 'sack',
  deliver: 'factory',
  check: 'truck-check-outline',
  empty: 'sack-outline',
};

const nameIn = (record) => record.growerName ?? record.weigherName ?? record.authorName;

/** A bag's steps, a month at a time, from the month of its latest. */
const BagHistory = ({ bag: { id, statusAt } }) => {
  const t = useT();
  const navigation = useNavigation();
  const [chosenMonth, setChosenMonth] = useState(null);
  const month = chosenMonth ?? monthOf(statusAt ?? Date.now());
  const weighings = useRecords('weighings', month);
  const emptyings = useRecords('bagEmptyings', month);
  const steps = useMemo(() => {
    const ofBag = ({ records }) => records.filter(({ bagIds }) => bagIds.includes(id));
    return (stepsByBag(ofBag(weighings), ofBag(emptyings)).get(id) ?? []).reverse();
  }, [weighings, emptyings, id]);
  return (
    <>
      <Heading>{t('bags.history')}</Heading>
      <PeriodStepper value={month} onChange={setChosenMonth} />
      {steps.length === 0 && (
        <Empty loading={weighings.loading} icon='history' hint={t('bags.noHistory')} />
      )}
      <View>
        {steps.map(({ type, at, record }) => (
          <Row
            key={record.id}
            flush
            icon={ICONS[type]}
            title={t(`bags.steps.${type}`, { name: nameIn(record) })}
            subtitle={t.dateTime(at)}
            badge={record.voided && <Badge tone='error' label={t('weighing.receipt.voided')} />}
            sync={record.sync}
            onPress={
              type === 'empty' ? undefined : () => navigation.navigate('Receipt', paramsOf(record))
            }
          />
        ))}
      </View>
    </>
  );
};

export default BagHistory;
