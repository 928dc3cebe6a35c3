import { applicationFields } from '@tea-grower/domain/accountForms';
import FormScreen from '../../components/form/FormScreen';
import useDomainForm from '../../components/form/useDomainForm';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import ApplicationFields from './ApplicationFields';
import useCommand from './useCommand';

const ApplyAgainScreen = ({ navigation }) => {
  const t = useT();
  const { role, district, factoryId } = useAccount();
  const command = useCommand();
  const form = useDomainForm({
    fields: applicationFields,
    initial: { role, district, factoryId },
    onSubmit: async (values) => {
      const { status } = await command('/auth/apply', values);
      // A grower is active at once, and has already left this screen.
      if (status === 'pending') navigation.goBack();
    },
  });
  const title = t('accounts.waiting.applyAgain');
  return (
    <FormScreen form={form} title={title} submitLabel={title}>
      <ApplicationFields />
    </FormScreen>
  );
};

export default ApplyAgainScreen;
