import { registrationFields } from '@tea-grower/domain/accountForms';
import FormScreen from '../../components/form/FormScreen';
import useDomainForm from '../../components/form/useDomainForm';
import { useT } from '../../i18n';
import { useSession } from '../../redux/session';
import ApplicationFields from './ApplicationFields';
import PersonFields from './PersonFields';

const RegisterScreen = () => {
  const t = useT();
  const { register } = useSession();
  const form = useDomainForm({
    fields: registrationFields,
    initial: { role: 'grower' },
    onSubmit: (values) => register({ ...values, language: t.language }),
  });
  return (
    <FormScreen
      form={form}
      title={t('accounts.register.title')}
      submitLabel={t('accounts.register.submit')}
    >
      <ApplicationFields />
      <PersonFields />
    </FormScreen>
  );
};

export default RegisterScreen;
