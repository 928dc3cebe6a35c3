import { useMemo } from 'react';
import compareText from '@tea-grower/domain/compareText';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useRecords } from '../../redux/hooks';
import AverageRating from './AverageRating';
import Stars from './Stars';

const RatingsScreen = () => {
  const t = useT();
  const { records, loading } = useRecords('ratings');
  const newestFirst = useMemo(
    () => [...records].sort((a, b) => compareText(b.at, a.at)),
    [records],
  );
  return (
    <RecordList
      title={t('providers.ratings')}
      toolbar={<AverageRating />}
      records={newestFirst}
      loading={loading}
      emptyIcon='star-outline'
      emptyHint={t('providers.noRatings')}
      renderRow={({ growerName, serviceName, at, stars, comment }) => (
        <Row avatar={growerName} title={growerName} subtitle={`${serviceName} · ${t.day(at)}`}>
          <Stars value={stars} />
          {comment ? <Text>{comment}</Text> : null}
        </Row>
      )}
    />
  );
};

export default RatingsScreen;
