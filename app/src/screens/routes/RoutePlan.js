import { useState } from 'react';
import Button from '../../components/Button';
import SyncMark from '../../components/SyncMark';
import { useT } from '../../i18n';
import RouteMap from './RouteMap';
import StopList from './StopList';
import StopMenu from './StopMenu';
import StopPicker from './StopPicker';
import { useRoutePlan } from './useRoutePlan';
import useWeighedIds from './useWeighedIds';

const NEXT_STATUS = { unsaved: 'planned', planned: 'running', running: 'done', done: 'running' };

/** One route, as its stops under `header`, or as its map. */
const RoutePlan = ({ date, center, carrier, view, header, onOpen }) => {
  const t = useT();
  const plan = useRoutePlan({ date, center, collectorId: carrier?.id ?? null });
  const weighedIds = useWeighedIds(date);
  const [adding, setAdding] = useState(false);
  const [menuStop, setMenuStop] = useState(null);
  const { route, start, stops } = plan;
  if (view === 'map') {
    const caption = [t.day(date), center.name, carrier?.name].filter(Boolean).join(' · ');
    return <RouteMap {...{ caption, start, stops, onOpen }} />;
  }

  const status = route?.status ?? 'unsaved';
  return (
    <>
      <StopList
        stops={stops}
        weighedIds={weighedIds}
        loading={plan.loading}
        emptyHint={t('routes.noStops')}
        add={{ label: t('routes.addStop'), onPress: () => setAdding(true) }}
        onOpen={onOpen}
        onMenu={setMenuStop}
        onMove={plan.move}
        header={
          <>
            {header}
            <SyncMark sync={route?.sync} />
            {stops.length > 0 && (
              <Button
                variant='outlined'
                label={t(`routes.steps.${status}`)}
                onPress={() => plan.setStatus(NEXT_STATUS[status])}
              />
            )}
            {route && stops.length > 1 && (
              <Button
                variant='plain'
                label={t('routes.orderByDistance')}
                onPress={plan.orderByDistance}
              />
            )}
          </>
        }
      />
      {menuStop && <StopMenu stop={menuStop} plan={plan} onClose={() => setMenuStop(null)} />}
      {adding && <StopPicker plan={plan} onClose={() => setAdding(false)} />}
    </>
  );
};

export default RoutePlan;
