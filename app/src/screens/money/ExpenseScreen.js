import { today } from '@tea-grower/domain/calendar';
import DateField from '../../components/form/DateField';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';
import { optionsByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';

const ExpenseScreen = ({ route }) => {
  const t = useT();
  const { records: lands } = useRecords('lands');
  return (
    <RecordForm
      kind='expenses'
      id={route.params?.id}
      title={t('money.expense')}
      initial={{ date: today() }}
    >
      <DateField />
      <SelectField
        name='category'
        label={t('money.category')}
        labelOf={(value) => t(`money.categories.${value}`)}
      />
      <NumberField name='amountLkr' label={t('common.amount')} unit={t('common.rupees')} />
      {lands.length > 0 && (
        <SelectField
          name='landId'
          label={t('money.land')}
          options={optionsByName(lands)}
          optional
        />
      )}
      <TextField name='note' label={t('common.note')} optional multiline />
    </RecordForm>
  );
};

export default ExpenseScreen;
