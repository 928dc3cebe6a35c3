import { receiptNumber, totalsOf } from '@tea-grower/domain/receipt';
import { newestFirst } from '@tea-grower/domain/weighingHabits';
import { useMemo, useState } from 'react';
import Chips from '../../components/Chips';
import PeriodStepper from '../../components/PeriodStepper';
import RecordList from '../../components/RecordList';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import paramsOf from './paramsOf';
import useToday from '../../components/useToday';
import WeighingRow from './WeighingRow';

const textsOf = ({ id, growerName, leafBookNo, weigherName }) => [
  growerName,
  leafBookNo,
  weigherName,
  receiptNumber(id),
];

const Totals = ({ totals }) => {
  const t = useT();
  return (
    <SummaryCard
      testID='day-totals'
      title={t('weighing.day.counts', { weighings: totals.count, bags: totals.bagCount })}
      lines={[
        { label: t('weighing.receipt.gross'), value: t.kg(totals.grossKg) },
        { label: t('weighing.day.tare'), value: t.kg(totals.tareKg) },
        { label: t('weighing.day.deduction'), value: t.kg(totals.deductionKg) },
      ]}
      total={{ label: t('weighing.receipt.net'), value: t.kg(totals.netKg) }}
    />
  );
};

/** One day's weighings and their totals. A collector's own come first; the office sees everyone's. */
const DaySheetScreen = ({ navigation }) => {
  const t = useT();
  const { id: userId, role } = useAccount();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(null);
  const [onlyMine, setOnlyMine] = useState(role === 'collector');
  const day = chosenDay ?? today;
  const { records, listed, loading } = useRecords('weighings', day);

  const { rows, totals, hasOthers } = useMemo(() => {
    const isShown = ({ check, collectorId }) => !check && (!onlyMine || collectorId === userId);
    return {
      rows: listed.filter(isShown).sort(newestFirst),
      totals: totalsOf(records.filter(isShown)),
      hasOthers: listed.some(({ check, collectorId }) => !check && collectorId !== userId),
    };
  }, [records, listed, onlyMine, userId]);

  const whose = [
    { value: true, label: t('weighing.day.mine') },
    { value: false, label: t('common.all') },
  ];
  return (
    <RecordList
      title={t('home.tabs.DaySheet')}
      toolbar={
        <PeriodStepper
          value={day}
          onChange={(next) => setChosenDay(next === today ? null : next)}
        />
      }
      search={{ textsOf }}
      header={
        (hasOthers || rows.length > 0) && (
          <>
            {hasOthers && <Chips tabs options={whose} value={onlyMine} onChange={setOnlyMine} />}
            {rows.length > 0 && <Totals totals={totals} />}
          </>
        )
      }
      records={rows}
      loading={loading}
      emptyIcon='scale'
      emptyHint={t('weighing.day.empty')}
      add={
        rows.length === 0 && {
          label: t('weighing.weigh'),
          onPress: () => navigation.navigate('Weigh'),
        }
      }
      renderRow={(weighing) => (
        <WeighingRow
          weighing={weighing}
          onPress={() => navigation.navigate('Receipt', paramsOf(weighing))}
        />
      )}
    />
  );
};

export default DaySheetScreen;
