import { setupFields } from '@tea-grower/domain/accountForms';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import Heading from '../../components/Heading';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { usePublicApi } from '../../redux/hooks';
import { useSession } from '../../redux/session';
import setupSecret from '../../services/setupLink';
import DistrictField from './DistrictField';
import PersonFields from './PersonFields';

/** Where the operator's one-time link leads: it creates a factory and its admin. */
const SetupScreen = ({ navigation }) => {
  const t = useT();
  const api = usePublicApi();
  const { acceptSession } = useSession();
  const token = setupSecret();
  const form = useDomainForm({
    fields: setupFields,
    onSubmit: async (values) => {
      const reply = await api.post('/auth/setup', { ...values, token, language: t.language });
      // Every account may open this screen, so signing in would not leave it.
      navigation.goBack();
      acceptSession(reply);
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('accounts.setup.title')}
      submitLabel={t('accounts.setup.submit')}
      readOnly={!token}
    >
      {!token && <Notice tone='waiting' message={t('accounts.setup.needsLink')} />}
      <TextField
        name='factoryName'
        label={t('accounts.setup.factoryName')}
        autoCapitalize='words'
      />
      <DistrictField />
      <Heading>{t('accounts.setup.admin')}</Heading>
      <PersonFields />
    </FormScreen>
  );
};

export default SetupScreen;
