import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';

const ChangeNameScreen = () => {
  const t = useT();
  const { id } = useAccount();
  return (
    <RecordForm kind='users' id={id} title={t('accounts.changeName')} deletable={false}>
      <TextField name='name' label={t('common.name')} autoComplete='name' autoCapitalize='words' />
    </RecordForm>
  );
};

export default ChangeNameScreen;
