import { resetFields } from '@tea-grower/domain/accountForms';
import FormScreen from '../../components/form/FormScreen';
import PhoneField from '../../components/form/PhoneField';
import useDomainForm from '../../components/form/useDomainForm';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { usePublicApi } from '../../redux/hooks';
import { useSession } from '../../redux/session';
import CodeField from './CodeField';
import NewPasswordField from './NewPasswordField';

const ResetPasswordScreen = () => {
  const t = useT();
  const api = usePublicApi();
  const { acceptSession } = useSession();
  const form = useDomainForm({
    fields: resetFields,
    onSubmit: async (values) => acceptSession(await api.post('/auth/reset', values)),
  });
  return (
    <FormScreen form={form} title={t('accounts.reset.title')}>
      <Text>{t('accounts.reset.hint')}</Text>
      <PhoneField autoComplete='username' />
      <CodeField label={t('accounts.reset.code')} />
      <NewPasswordField />
    </FormScreen>
  );
};

export default ResetPasswordScreen;
