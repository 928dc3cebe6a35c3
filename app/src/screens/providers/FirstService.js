import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';

/** On the home of a provider whom no grower can find yet. */
const FirstService = () => {
  const t = useT();
  const navigation = useNavigation();
  const { records, loading } = useRecords('services');
  if (loading || records.length > 0) return null;
  const add = { label: t('providers.add'), onPress: () => navigation.navigate('Service') };
  return <Notice message={t('providers.noneOffered')} action={add} />;
};

export default FirstService;
