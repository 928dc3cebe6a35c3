import { addMonths, thisMonth } from '@tea-grower/domain/calendar';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useRecord } from '../../redux/hooks';
import MonthlyAmountForm from './MonthlyAmountForm';

const PriceScreen = ({ route: { params = {} } }) => {
  const t = useT();
  const { canPay } = useAccount();
  const locked = useRecord('prices', params.id)?.locked;
  const reason = locked ? t.problem({ code: 'price_locked' }) : !canPay && t('money.needsRight');
  return (
    <MonthlyAmountForm
      kind='prices'
      id={params.id}
      title={t('money.price')}
      name='pricePerKg'
      label={t('money.pricePerKg')}
      likelyMonths={params.month ? [params.month] : [addMonths(thisMonth(), -1), thisMonth()]}
      readOnly={Boolean(reason)}
      notice={reason && <Notice icon='lock-outline' message={reason} />}
    />
  );
};

export default PriceScreen;
