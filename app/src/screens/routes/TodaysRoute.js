import { useNavigation } from '@react-navigation/native';
import { carriersOf, planOf } from '@tea-grower/domain/routePlan';
import { useMemo } from 'react';
import { View } from 'react-native';
import Heading from '../../components/Heading';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecords } from '../../redux/hooks';
import useToday from '../../components/useToday';
import useDayRecords from './useDayRecords';
import useWeighedIds from './useWeighedIds';

/** A centre's saved routes or, until there is one, the growers who expect a collector. */
const routesAt = (center, account, date, dayRecords) => {
  const plans = carriersOf(center, account).map((carrier) => {
    const plan = planOf({ date, center, collectorId: carrier.id }, dayRecords);
    return { center, carrier, route: plan.route, stops: [...plan.saved, ...plan.unplanned] };
  });
  const saved = plans.filter(
    (plan) => plan.route && plan === plans.find(({ route }) => route === plan.route),
  );
  return (saved.length > 0 ? saved : plans.slice(0, 1)).filter(({ stops }) => stops.length > 0);
};

/** On the home: how far each of today's routes has got. A collector sees their own. */
const TodaysRoute = () => {
  const t = useT();
  const navigation = useNavigation();
  const account = useAccount();
  const date = useToday();
  const dayRecords = useDayRecords(date);
  const { records: centers } = useRecords('centers');
  const weighedIds = useWeighedIds(date);
  const routes = useMemo(
    () => sortByName(centers).flatMap((center) => routesAt(center, account, date, dayRecords)),
    [centers, account, date, dayRecords],
  );
  if (routes.length === 0) return null;
  return (
    <View>
      <Heading>{t('routes.today')}</Heading>
      {routes.map(({ center, carrier, stops }) => (
        <Row
          key={`${center.id} ${carrier.id}`}
          flush
          icon='map-marker-path'
          title={carrier.id === account.id ? center.name : `${center.name} · ${carrier.name}`}
          subtitle={t('routes.progress', {
            done: stops.filter(({ id }) => weighedIds.has(id)).length,
            count: stops.length,
          })}
          onPress={() =>
            navigation.navigate('Route', { date, centerId: center.id, collectorId: carrier.id })
          }
        />
      ))}
    </View>
  );
};

export default TodaysRoute;
