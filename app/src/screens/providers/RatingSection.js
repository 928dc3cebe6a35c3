import { useNavigation } from '@react-navigation/native';
import { canBeRated } from '@tea-grower/domain/records/ratings';
import { isGrower } from '@tea-grower/domain/roles';
import Button from '../../components/Button';
import SummaryCard from '../../components/SummaryCard';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import Stars from './Stars';

/** On a request: its rating, or the grower's one chance to give it. */
const RatingSection = ({ request }) => {
  const t = useT();
  const navigation = useNavigation();
  const isOwn = isGrower(useAccount());
  const { listed } = useRecords('ratings');
  const rating = listed.find(({ requestId }) => requestId === request.id);
  if (rating) {
    return (
      <SummaryCard title={t('providers.rating')}>
        <Stars value={rating.stars} />
        {rating.comment ? <Text>{rating.comment}</Text> : null}
        <SyncMark sync={rating.sync} />
      </SummaryCard>
    );
  }
  if (!isOwn || !canBeRated(request)) return null;
  return (
    <Button
      icon='star-outline'
      label={t('providers.rate')}
      onPress={() => navigation.navigate('Rate', { requestId: request.id })}
    />
  );
};

export default RatingSection;
