import { useMemo } from 'react';
import { monthOfEntry } from '@tea-grower/domain/leafBook';
import { EXPENSE_CATEGORIES } from '@tea-grower/domain/records/expenses';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import EntryList from './EntryList';
import { details } from './wording';

const ExpensesScreen = ({ navigation }) => {
  const t = useT();
  const { listed, loading } = useRecords('expenses');
  const { listed: lands } = useRecords('lands');
  const months = useMemo(() => [...new Set(listed.map(monthOfEntry))].sort().reverse(), [listed]);
  const nameOf = (category) => t(`money.categories.${category}`);
  return (
    <EntryList
      title={t('money.expenses')}
      entries={listed}
      loading={loading}
      screen='Expense'
      describe={({ category, landId, note }) => ({
        title: nameOf(category),
        subtitle: details(lands.find(({ id }) => id === landId)?.name, note),
      })}
      filters={[
        {
          name: 'category',
          label: t('money.category'),
          options: EXPENSE_CATEGORIES.map((value) => ({ value, label: nameOf(value) })),
        },
        {
          name: 'month',
          label: t('common.month'),
          options: months.map((value) => ({ value, label: t.month(value) })),
          valueOf: monthOfEntry,
        },
      ]}
      emptyHint={t('money.noExpenses')}
      emptyIcon='cash-minus'
      add={{ label: t('money.addExpense'), onPress: () => navigation.navigate('Expense') }}
    />
  );
};

export default ExpensesScreen;
