import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useAccount, useRecord } from '../../redux/hooks';
import GrowerCard from './GrowerCard';
import OwnJoinRequest from './OwnJoinRequest';
import { useOwnRequest } from './useJoinRequests';

/** On a grower's home: their QR code, and the way to a centre while they have none. */
const OwnCard = () => {
  const t = useT();
  const navigation = useNavigation();
  const grower = useRecord('growers', useAccount().growerId);
  const request = useOwnRequest();
  if (!grower) return null;
  const join = { label: t('registry.join.title'), onPress: () => navigation.navigate('Join') };
  const isWaiting = request?.status === 'pending';
  return (
    <>
      {(isWaiting || !grower.centerId) && <OwnJoinRequest />}
      {!isWaiting && !grower.centerId && (
        <Notice icon='store-marker-outline' message={t('registry.join.why')} action={join} />
      )}
      <GrowerCard grower={grower} hint={grower.centerId && t('registry.showCode')} />
    </>
  );
};

export default OwnCard;
