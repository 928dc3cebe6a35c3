import FieldMessage from '../../components/form/FieldMessage';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import useField from '../../components/form/useField';
import { useT } from '../../i18n';
import Stars from './Stars';

const StarsField = () => {
  const { value, onChange, error } = useField('stars');
  return (
    <>
      <Stars value={Number(value)} onChange={onChange} />
      <FieldMessage error={error} />
    </>
  );
};

const RateScreen = ({ route }) => {
  const t = useT();
  const { id, requestId } = route.params ?? {};
  return (
    <RecordForm kind='ratings' id={id} title={t('providers.rate')} initial={{ requestId }}>
      <StarsField />
      <TextField name='comment' label={t('providers.comment')} optional multiline />
    </RecordForm>
  );
};

export default RateScreen;
