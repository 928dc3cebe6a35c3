import { totalsOf } from '@tea-grower/domain/receipt';
import { useMemo } from 'react';
import Badge from '../../components/Badge';
import BandFigure from '../../components/BandFigure';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import useToday from '../../components/useToday';

/** Today's net kg: a collector's own, or everything that the office sees. */
const TodayFigure = () => {
  const t = useT();
  const { id: userId, role } = useAccount();
  const { records, loading } = useRecords('weighings', useToday());
  const count = useRecords('weighings').records.filter(({ sync }) => sync).length;
  const totals = useMemo(
    () => totalsOf(records.filter((one) => role !== 'collector' || one.collectorId === userId)),
    [records, role, userId],
  );
  return (
    <>
      <BandFigure
        testID='today-kg'
        label={t('weighing.day.today')}
        value={loading && totals.count === 0 ? '—' : t.kg(totals.netKg)}
        detail={t('weighing.day.counts', { weighings: totals.count, bags: totals.bagCount })}
      />
      {count > 0 && <Badge tone='waiting' label={t('weighing.day.waiting', { count })} />}
    </>
  );
};

export default TodayFigure;
