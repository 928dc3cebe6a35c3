import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { earningsFromLeafBook } from '@tea-grower/domain/money/earnings';
import Chips from '../../components/Chips';
import RecordList from '../../components/RecordList';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import EarningsRow from './EarningsRow';
import EntryList from './EntryList';
import newestFirst from './newestFirst';
import useBooks from './useBooks';
import { details } from './wording';

const TABS = ['leaf', 'other', 'received'];

const LeafIncome = (list) => {
  const t = useT();
  const { leafEntries, prices, loading } = useBooks();
  const { records: factories } = useRecords('factories');
  const lines = useMemo(
    () => newestFirst(earningsFromLeafBook(leafEntries, prices)),
    [leafEntries, prices],
  );
  const describe = ({ kg, pricePerKg, factoryId }) =>
    details(
      pricePerKg ? t('money.kgAtPrice', { kg: t.kg(kg), price: t.rupees(pricePerKg) }) : t.kg(kg),
      factories.length > 1 && factories.find(({ id }) => id === factoryId)?.name,
    );
  return (
    <RecordList
      {...list}
      records={lines}
      loading={loading}
      keyOf={({ month, factoryId }) => `${month} ${factoryId}`}
      renderRow={(line) => (
        <EarningsRow line={line} title={t.month(line.month)} subtitle={describe(line)} />
      )}
    />
  );
};

const EnteredIncome = ({ type, ...list }) => {
  const t = useT();
  const navigation = useNavigation();
  const { listed, loading } = useRecords('income');
  const entries = useMemo(() => listed.filter((entry) => entry.type === type), [listed, type]);
  return (
    <EntryList
      {...list}
      entries={entries}
      loading={loading}
      screen='IncomeEntry'
      describe={({ source, note }) => ({
        title: source || t(`money.incomeTypes.${type}`),
        subtitle: note,
      })}
      emptyIcon='cash-plus'
      add={{
        label: t(`money.addIncome.${type}`),
        onPress: () => navigation.navigate('IncomeEntry', { type }),
      }}
    />
  );
};

const IncomeScreen = ({ route, navigation }) => {
  const t = useT();
  const tab = TABS.find((name) => name === route.params?.tab) ?? 'leaf';
  const list = {
    title: t('money.income'),
    emptyHint: t(`money.noIncome.${tab}`),
    toolbar: (
      <Chips
        tabs
        label={t('money.income')}
        options={TABS.map((value) => ({ value, label: t(`money.incomeTypes.${value}`) }))}
        value={tab}
        onChange={(chosen) => navigation.setParams({ tab: chosen })}
      />
    ),
  };
  return tab === 'leaf' ? <LeafIncome {...list} /> : <EnteredIncome type={tab} {...list} />;
};

export default IncomeScreen;
