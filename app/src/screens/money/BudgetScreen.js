import { addMonths, thisMonth } from '@tea-grower/domain/calendar';
import { useT } from '../../i18n';
import MonthlyAmountForm from './MonthlyAmountForm';

const MONTHS_AHEAD = 12;

const BudgetScreen = ({ route }) => {
  const t = useT();
  return (
    <MonthlyAmountForm
      kind='budgets'
      id={route.params?.id}
      title={t('money.budget')}
      name='amountLkr'
      label={t('common.amount')}
      likelyMonths={[thisMonth(), addMonths(thisMonth(), 1)]}
      ahead={MONTHS_AHEAD}
    />
  );
};

export default BudgetScreen;
