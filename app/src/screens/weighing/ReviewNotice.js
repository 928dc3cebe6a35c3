import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import useReviews from './useReviews';

const ReviewNotice = () => {
  const t = useT();
  const navigation = useNavigation();
  const count = useReviews().reviews.length;
  return (
    count > 0 && (
      <Notice
        tone='waiting'
        message={t('weighing.review.notice', { count })}
        action={{
          label: t('weighing.review.title'),
          onPress: () => navigation.navigate('WeighingReview'),
        }}
      />
    )
  );
};

export default ReviewNotice;
