import { today } from '@tea-grower/domain/calendar';
import { useState } from 'react';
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
import RoutePlan from './RoutePlan';

const VIEWS = ['stops', 'map'];

/** Chips for a choice, once there is more than one thing to choose. */
const Choice = ({ records, ...props }) =>
  records.length > 1 && (
    <Chips options={records.map(({ id, name }) => ({ value: id, label: name }))} {...props} />
  );

const RouteScreen = ({ navigation, route }) => {
  const t = useT();
  const goHome = useGoHome();
  const account = useAccount();
  const { records, loading } = useRecords('centers');
  const [date, setDate] = useState(route.params?.date ?? today());
  const [centerId, setCenterId] = useState(route.params?.centerId);
  const [collectorId, setCollectorId] = useState(route.params?.collectorId);
  const [view, setView] = useState(VIEWS[0]);

  const centers = sortByName(records);
  const center = centers.find(({ id }) => id === centerId) ?? centers[0];
  const collectors = (center?.contacts ?? []).filter(({ id }) =>
    account.role === 'collector' ? id === account.id : center.collectorIds.includes(id),
  );
  const collector = collectors.find(({ id }) => id === collectorId) ?? collectors[0];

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
          {...{ date, center, view }}
          collectorId={collector?.id ?? null}
          onOpen={({ id }) => navigation.navigate('Weigh', { growerId: id })}
          header={
            <>
              <PeriodStepper future value={date} onChange={setDate} />
              <Choice
                label={t('routes.center')}
                records={centers}
                value={center.id}
                onChange={setCenterId}
              />
              <Choice
                label={t.role('collector')}
                records={collectors}
                value={collector?.id}
                onChange={setCollectorId}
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
