import { passwordChangeFields } from '@tea-grower/domain/accountForms';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import useDomainForm from '../../components/form/useDomainForm';
import Text from '../../components/Text';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useSession } from '../../redux/session';
import NewPasswordField from './NewPasswordField';

const ChangePasswordScreen = ({ navigation }) => {
  const t = useT();
  const { changePassword } = useSession();
  const form = useDomainForm({
    fields: passwordChangeFields,
    onSubmit: async (values) => {
      await changePassword(values);
      toast(t('accounts.password.changed'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('accounts.password.change')}>
      <PasswordField name='currentPassword' label={t('accounts.password.current')} />
      <NewPasswordField />
      <Text color='muted'>{t('accounts.password.endsOthers')}</Text>
    </FormScreen>
  );
};

export default ChangePasswordScreen;
