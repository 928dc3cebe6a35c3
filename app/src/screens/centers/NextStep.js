import { useNavigation } from '@react-navigation/native';
import { isOffice } from '@tea-grower/domain/roles';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';

/** What a new buyer lacks before the first weighing: a centre, and then a grower. */
const NextStep = () => {
  const t = useT();
  const navigation = useNavigation();
  const mayAdd = isOffice(useAccount());
  const centers = useRecords('centers');
  const growers = useRecords('growers');
  const step = (message, label, screen) => (
    <Notice message={message} action={{ label, onPress: () => navigation.navigate(screen) }} />
  );
  if (centers.loading || growers.listed.length > 0) return null;
  if (centers.listed.length > 0) {
    return mayAdd && step(t('registry.addFirst'), t('registry.add'), 'GrowerForm');
  }
  if (mayAdd) return step(t('centers.addFirst'), t('centers.add'), 'CenterForm');
  return <Notice tone='waiting' message={t('centers.notAssigned')} />;
};

export default NextStep;
