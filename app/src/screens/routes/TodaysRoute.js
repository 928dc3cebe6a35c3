import { useNavigation } from '@react-navigation/native';
import { today } from '@tea-grower/domain/calendar';
import { View } from 'react-native';
import Heading from '../../components/Heading';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useAccount, useRecords } from '../../redux/hooks';
import useWeighedIds from './useWeighedIds';

/** On the home: how far each of today's routes has got. A collector sees their own. */
const TodaysRoute = () => {
  const t = useT();
  const navigation = useNavigation();
  const account = useAccount();
  const date = today();
  const { records } = useRecords('routes', date);
  const { records: centers } = useRecords('centers');
  const weighedIds = useWeighedIds(date);
  const routes = records.filter(
    (route) =>
      route.date === date &&
      (account.role === 'dealer' || (route.collectorId ?? account.id) === account.id),
  );
  if (routes.length === 0) return null;
  return (
    <View>
      <Heading>{t('routes.today')}</Heading>
      {routes.map(({ id, centerId, collectorId, stopIds }) => (
        <Row
          key={id}
          flush
          icon='map-marker-path'
          title={centers.find((center) => center.id === centerId)?.name}
          subtitle={t('routes.progress', {
            done: stopIds.filter((stopId) => weighedIds.has(stopId)).length,
            count: stopIds.length,
          })}
          onPress={() =>
            navigation.navigate('Route', { date, centerId, ...(collectorId && { collectorId }) })
          }
        />
      ))}
    </View>
  );
};

export default TodaysRoute;
