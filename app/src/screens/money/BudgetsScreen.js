import { useMemo } from 'react';
import { minus } from '@tea-grower/domain/decimal';
import { totalAmount } from '@tea-grower/domain/money/report';
import Badge from '../../components/Badge';
import Bars from '../../components/Bars';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import newestFirst from './newestFirst';

// Each row loads its own month, so that only the payouts in view are in memory.
const Spending = ({ month, amountLkr }) => {
  const t = useT();
  const { records: payouts, loading } = useRecords('payouts', month);
  const spent = useMemo(() => totalAmount(payouts), [payouts]);
  if (loading || payouts.length === 0) {
    return <Text color='muted'>{t(loading ? 'common.loading' : 'money.noPayouts')}</Text>;
  }
  const left = minus(amountLkr, spent);
  const tone = left < 0 ? 'error' : 'good';
  const amount = t.rupees(Math.abs(left));
  return (
    <>
      <Bars
        max={amountLkr}
        items={[{ label: t('money.payouts'), value: spent, text: t.rupees(spent), color: tone }]}
      />
      <Badge
        tone={tone}
        label={t(left < 0 ? 'money.budgetOver' : 'money.budgetLeft', { amount })}
      />
    </>
  );
};

const BudgetsScreen = ({ navigation }) => {
  const t = useT();
  const { listed, loading } = useRecords('budgets');
  const budgets = useMemo(() => newestFirst(listed), [listed]);
  return (
    <RecordList
      title={t('money.budgets')}
      records={budgets}
      loading={loading}
      emptyHint={t('money.noBudgets')}
      emptyIcon='wallet-outline'
      add={{ label: t('money.setBudget'), onPress: () => navigation.navigate('Budget') }}
      renderRow={({ id, month, amountLkr, sync }) => (
        <Row
          title={t.month(month)}
          figure={t.rupees(amountLkr)}
          caption={t('money.budget')}
          sync={sync}
          onPress={() => navigation.navigate('Budget', { id })}
        >
          <Spending month={month} amountLkr={amountLkr} />
        </Row>
      )}
    />
  );
};

export default BudgetsScreen;
