import { useState } from 'react';
import Button from '../../components/Button';
import RecordPicker from '../../components/RecordPicker';
import SyncMark from '../../components/SyncMark';
import usePress from '../../components/usePress';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import RouteMap from './RouteMap';
import StopList from './StopList';
import StopMenu from './StopMenu';
import { useRoutePlan } from './useRoutePlan';
import useWeighedIds from './useWeighedIds';

const NEXT_STATUS = { unsaved: 'planned', planned: 'running', running: 'done', done: 'running' };

const bookOf = (grower) => grower.leafBookNo;

/** One route, as its stops under `header`, or as its map. */
const RoutePlan = ({ date, center, collectorId, view, header, onOpen }) => {
  const t = useT();
  const plan = useRoutePlan({ date, center, collectorId });
  const weighedIds = useWeighedIds(date);
  const [adding, setAdding] = useState(false);
  const [menuStop, setMenuStop] = useState(null);
  const { route, stops, members } = plan;
  const [add] = usePress(async (grower) => {
    await plan.add(grower);
    setAdding(false);
  });
  if (view === 'map') return <RouteMap center={center} stops={stops} onOpen={onOpen} />;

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
      {adding && (
        <RecordPicker
          title={t('routes.addStop')}
          records={sortByName([...members.values()])}
          subtitleOf={bookOf}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
};

export default RoutePlan;
