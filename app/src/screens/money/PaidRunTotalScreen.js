import { addMonths, thisMonth } from '@tea-grower/domain/calendar';
import { paidRunFields } from '@tea-grower/domain/records/payoutRuns';
import FormScreen from '../../components/form/FormScreen';
import NumberField from '../../components/form/NumberField';
import useDomainForm from '../../components/form/useDomainForm';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import useCommand from '../accounts/useCommand';
import MonthField from './MonthField';

const PaidRunTotalScreen = ({ navigation }) => {
  const t = useT();
  const command = useCommand();
  const form = useDomainForm({
    fields: paidRunFields,
    initial: { month: addMonths(thisMonth(), -1) },
    onSubmit: async (paid) => {
      await command('/payouts/recover', paid);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('money.restore.noFile')}>
      <Notice message={t('money.restore.byTotal')} />
      <MonthField ahead={-1} />
      <NumberField name='pricePerKg' label={t('money.pricePerKg')} unit={t('common.rupees')} />
      <NumberField name='paidLkr' label={t('money.restore.paid')} unit={t('common.rupees')} />
    </FormScreen>
  );
};

export default PaidRunTotalScreen;
