import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { monthOfEntry } from '@tea-grower/domain/leafBook';
import { totalAmount } from '@tea-grower/domain/money/report';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import newestFirst from './newestFirst';

/** A grower's dated amounts under monthly totals. `describe(entry)` gives a row's title and subtitle. */
const EntryList = ({ entries, describe, screen, ...list }) => {
  const t = useT();
  const navigation = useNavigation();
  const sorted = useMemo(() => newestFirst(entries), [entries]);
  return (
    <RecordList
      records={sorted}
      sections={{
        keyOf: monthOfEntry,
        titleOf: t.month,
        totalOf: (rows) => t.rupees(totalAmount(rows)),
      }}
      renderRow={(entry) => (
        <Row
          {...describe(entry)}
          figure={t.rupees(entry.amountLkr)}
          caption={t.shortDay(entry.date)}
          sync={entry.sync}
          onPress={() => navigation.navigate(screen, { id: entry.id })}
        />
      )}
      {...list}
    />
  );
};

export default EntryList;
