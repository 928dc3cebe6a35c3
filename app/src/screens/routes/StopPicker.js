import { useMemo } from 'react';
import RecordPicker from '../../components/RecordPicker';
import usePress from '../../components/usePress';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';

const bookOf = (grower) => grower.leafBookNo;

/** Adds one of the centre's growers who is not yet on the route. */
const StopPicker = ({ plan: { members, stops, add }, onClose }) => {
  const t = useT();
  const growers = useMemo(() => {
    const onRoute = new Set(stops.map(({ id }) => id));
    return sortByName([...members.values()].filter(({ id }) => !onRoute.has(id)));
  }, [members, stops]);
  const [pick] = usePress((grower) => add(grower).then(onClose));
  return (
    <RecordPicker
      title={t('routes.addStop')}
      records={growers}
      subtitleOf={bookOf}
      onPick={pick}
      onClose={onClose}
    />
  );
};

export default StopPicker;
