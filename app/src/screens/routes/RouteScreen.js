import { today } from '@tea-grower/domain/calendar';
import { carriersOf } from '@tea-grower/domain/routePlan';
import { useMemo, useState } from 'react';
import Chips from '../../components/Chips';
import { useGoHome } from '../../components/declared';
import Empty from '../../components/Empty';
import IconButton from '../../components/IconButton';
import PeriodStepper from '../../components/PeriodStepper';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useAccount, useRecords } from '../../redux/hooks';
import ScanToWeigh from '../requests/ScanToWeigh';
import RouteChoice from './RouteChoice';
import RoutePlan from './RoutePlan';

const VIEWS = ['stops', 'map'];

const RouteScreen = ({ navigation, route }) => {
  const t = useT();
  const goHome = useGoHome();
  const account = useAccount();
  const { records, loading } = useRecords('centers');
  const [date, setDate] = useState(route.params?.date ?? today());
  const [centerId, setCenterId] = useState(route.params?.centerId);
  const [collectorId, setCollectorId] = useState(route.params?.collectorId);
  const [view, setView] = useState(VIEWS[0]);

  const centers = useMemo(() => sortByName(records), [records]);
  const center = centers.find(({ id }) => id === centerId) ?? centers[0];
  const carriers = center ? carriersOf(center, account) : [];
  const carrier = carriers.find(({ id }) => id === collectorId) ?? carriers[0];

  return (
    <Screen
      scroll={false}
      title={t('routes.title')}
      actions={
        <>
          <ScanToWeigh />
          <IconButton icon='home-outline' label={t('home.tabs.Home')} onPress={goHome} />
        </>
      }
      toolbar={
        <Chips
          tabs
          label={t('routes.title')}
          options={VIEWS.map((value) => ({ value, label: t(`routes.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {center ? (
        <RoutePlan
          {...{ date, center, carrier, view }}
          onOpen={({ id }) => navigation.navigate('Weigh', { growerId: id })}
          header={
            <>
              <PeriodStepper future value={date} onChange={setDate} />
              <RouteChoice
                label={t('routes.center')}
                records={centers}
                chosen={center}
                onChoose={setCenterId}
              />
              <RouteChoice
                label={t.role('collector')}
                records={carriers}
                chosen={carrier}
                onChoose={setCollectorId}
              />
            </>
          }
        />
      ) : (
        <Empty loading={loading} hint={t('routes.noCenter')} />
      )}
    </Screen>
  );
};

export default RouteScreen;
