import PhoneField from '../../components/form/PhoneField';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import MissingRecord from '../../components/MissingRecord';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';

const BusinessScreen = () => {
  const t = useT();
  const { name, phone } = useAccount();
  const { listed, loading } = useRecords('businesses');
  if (loading) return <MissingRecord title={t('providers.business')} loading />;
  return (
    <RecordForm
      kind='businesses'
      id={listed[0]?.id}
      title={t('providers.business')}
      initial={{ name, phone }}
      deletable={false}
    >
      <TextField name='name' label={t('providers.businessName')} />
      <PhoneField />
      <TextField name='about' label={t('providers.about')} optional multiline />
    </RecordForm>
  );
};

export default BusinessScreen;
