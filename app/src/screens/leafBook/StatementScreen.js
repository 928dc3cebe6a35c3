import { thisMonth } from '@tea-grower/domain/calendar';
import { bookTotals, entriesIn, newestEntryFirst } from '@tea-grower/domain/leafBook';
import Button from '../../components/Button';
import Line from '../../components/Line';
import PeriodStepper from '../../components/PeriodStepper';
import RecordList from '../../components/RecordList';
import SummaryCard from '../../components/SummaryCard';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import shareText from '../../services/shareText';
import EntryRow from './EntryRow';
import { sideTotals, statementOf, verifiedTotal } from './wording';

const StatementScreen = ({ navigation, route }) => {
  const t = useT();
  const month = route.params?.month ?? thisMonth();
  const account = useAccount();
  const grower = useRecord('growers', account.growerId) ?? account;
  const { records, loading } = useRecords('leafEntries');
  const entries = newestEntryFirst(entriesIn(records, month)).reverse();
  const totals = bookTotals(entries);
  const hasEntries = entries.length > 0;

  const share = async () => {
    const outcome = await shareText(statementOf(t, { grower, month, entries }));
    if (outcome === 'copied') toast(t('leafBook.copied'));
  };

  return (
    <RecordList
      title={t('leafBook.statement')}
      toolbar={
        <PeriodStepper value={month} onChange={(to) => navigation.setParams({ month: to })} />
      }
      header={
        hasEntries && (
          <SummaryCard testID='statement-totals' total={verifiedTotal(t, totals)}>
            {sideTotals(t, totals).map((line) => (
              <Line key={line.label} {...line} />
            ))}
          </SummaryCard>
        )
      }
      records={entries}
      loading={loading}
      emptyHint={t('leafBook.emptyMonth')}
      renderRow={(entry) => <EntryRow entry={entry} />}
      footer={
        hasEntries && (
          <Button icon='share-variant' label={t('leafBook.shareStatement')} onPress={share} />
        )
      }
    />
  );
};

export default StatementScreen;
