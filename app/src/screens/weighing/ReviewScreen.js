import RecordList from '../../components/RecordList';
import { useT } from '../../i18n';
import paramsOf from './paramsOf';
import useReviews from './useReviews';
import WeighingRow from './WeighingRow';

const ReviewScreen = ({ navigation }) => {
  const t = useT();
  const { reviews, loading } = useReviews();
  return (
    <RecordList
      title={t('weighing.review.title')}
      records={reviews}
      loading={loading}
      emptyIcon='check-all'
      emptyHint={t('weighing.review.empty')}
      renderRow={(weighing) => (
        <WeighingRow
          dated
          weighing={weighing}
          onPress={() => navigation.navigate('Receipt', paramsOf(weighing))}
        />
      )}
    />
  );
};

export default ReviewScreen;
