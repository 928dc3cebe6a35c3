import { averageStars } from '@tea-grower/domain/records/ratings';
import BandFigure from '../../components/BandFigure';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';

const AverageRating = () => {
  const t = useT();
  const { records } = useRecords('ratings');
  if (records.length === 0) return null;
  return (
    <BandFigure
      label={t('providers.averageRating')}
      value={averageStars(records).toFixed(1)}
      detail={t('providers.ratingCount', { count: records.length })}
    />
  );
};

export default AverageRating;
