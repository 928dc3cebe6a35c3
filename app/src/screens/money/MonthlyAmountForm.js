import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import NumberField from '../../components/form/NumberField';
import RecordForm from '../../components/form/RecordForm';
import MissingRecord from '../../components/MissingRecord';
import { useT } from '../../i18n';
import { useChanges, useRecord, useRecords } from '../../redux/hooks';
import MonthField from './MonthField';

/**
 * The form of a `kind` that has one amount, in the field `name`, for each month. A new one starts at
 * the first of `likelyMonths` that has none.
 */
const MonthlyAmountForm = ({ kind, id, name, label, likelyMonths, ahead, notice, ...form }) => {
  const t = useT();
  const navigation = useNavigation();
  const changes = useChanges();
  const { records, loading } = useRecords(kind);
  const record = useRecord(kind, id);
  if (loading) return <MissingRecord title={form.title} loading />;
  const taken = records.map(({ month }) => month);

  // Two desks made the month's record while offline, and this one lost.
  const winner = record && records.find((other) => other.month === record.month && other.id !== id);
  const replaceWinner = async () => {
    await changes.update(kind, winner.id, { [name]: record[name] });
    await changes.remove(kind, id);
    navigation.goBack();
  };

  return (
    <RecordForm
      kind={kind}
      id={id}
      initial={{ month: likelyMonths.find((month) => !taken.includes(month)) }}
      {...form}
    >
      {notice}
      <MonthField ahead={ahead} taken={taken} readOnly={Boolean(id)} />
      <NumberField name={name} label={label} unit={t('common.rupees')} readOnly={form.readOnly} />
      {winner && !winner.locked && record.sync?.state === 'refused' && (
        <Button
          variant='outlined'
          label={t('money.replaceWith', { amount: t.rupees(record[name]) })}
          onPress={replaceWinner}
        />
      )}
    </RecordForm>
  );
};

export default MonthlyAmountForm;
