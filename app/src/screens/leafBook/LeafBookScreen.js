import { useMemo } from 'react';
import { bookTotals, newestEntryFirst, monthOfEntry } from '@tea-grower/domain/leafBook';
import IconButton from '../../components/IconButton';
import RecordList from '../../components/RecordList';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import EntryRow from './EntryRow';
import MonthChart from './MonthChart';
import { inWords, sideTotals, verifiedTotal } from './wording';

const LeafBookScreen = ({ navigation }) => {
  const t = useT();
  const { records, listed, loading } = useRecords('leafEntries');
  const hasQueries = useRecords('weighingQueries').listed.length > 0;
  const entries = useMemo(() => newestEntryFirst(listed), [listed]);
  const openStatement = (month) => navigation.navigate('LeafStatement', { month });
  return (
    <RecordList
      title={t('leafBook.title')}
      actions={
        <>
          {hasQueries && (
            <IconButton
              icon='comment-question-outline'
              label={t('leafBook.queries.title')}
              onPress={() => navigation.navigate('WeighingQueries')}
            />
          )}
          {entries.length > 0 && (
            <IconButton
              icon='file-document-outline'
              label={t('leafBook.statement')}
              onPress={() => openStatement(monthOfEntry(entries[0]))}
            />
          )}
        </>
      }
      records={entries}
      loading={loading}
      header={records.length > 0 && <MonthChart entries={records} onPress={openStatement} />}
      sections={{
        keyOf: monthOfEntry,
        titleOf: t.month,
        totalOf: (rows) => inWords(t, [verifiedTotal(t, bookTotals(rows))]),
        detailOf: (rows) => inWords(t, sideTotals(t, bookTotals(rows))),
      }}
      emptyHint={t('leafBook.empty')}
      emptyIcon='book-open-variant'
      add={{ label: t('leafBook.add'), onPress: () => navigation.navigate('LeafEntry') }}
      renderRow={(entry) => <EntryRow entry={entry} />}
    />
  );
};

export default LeafBookScreen;
