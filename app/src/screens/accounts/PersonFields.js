import PhoneField from '../../components/form/PhoneField';
import TextField from '../../components/form/TextField';
import { useT } from '../../i18n';
import NewPasswordField from './NewPasswordField';

/** Who a new account is for. */
const PersonFields = () => {
  const t = useT();
  return (
    <>
      <TextField name='name' label={t('common.name')} autoComplete='name' autoCapitalize='words' />
      <PhoneField autoComplete='username' />
      <NewPasswordField label={t('common.password')} />
    </>
  );
};

export default PersonFields;
