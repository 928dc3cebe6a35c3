import { today } from '@tea-grower/domain/calendar';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';
import { useRecord } from '../../redux/hooks';

const IncomeEntryScreen = ({ route: { params = {} } }) => {
  const t = useT();
  const type = useRecord('income', params.id)?.type ?? params.type ?? 'other';
  return (
    <RecordForm
      kind='income'
      id={params.id}
      title={t(`money.incomeTypes.${type}`)}
      initial={{ date: today(), type }}
    >
      <DateField />
      <NumberField name='amountLkr' label={t('common.amount')} unit={t('common.rupees')} />
      <TextField name='source' label={t('money.source')} optional />
      <TextField name='note' label={t('common.note')} optional multiline />
    </RecordForm>
  );
};

export default IncomeEntryScreen;
