import { thisMonth } from '@tea-grower/domain/calendar';
import { bookTotals, entriesIn } from '@tea-grower/domain/leafBook';
import BandFigure from '../../components/BandFigure';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import { inWords, sideTotals } from './wording';

const MonthFigure = () => {
  const t = useT();
  const { records, loading } = useRecords('leafEntries');
  const month = thisMonth();
  const totals = bookTotals(entriesIn(records, month));
  return (
    <BandFigure
      testID='month-kg'
      label={t('leafBook.thisMonth', { month: t.month(month) })}
      value={loading ? '…' : t.kg(totals.verified)}
      detail={inWords(t, sideTotals(t, totals))}
    />
  );
};

export default MonthFigure;
