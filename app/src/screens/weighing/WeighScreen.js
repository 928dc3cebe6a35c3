import MissingRecord from '../../components/MissingRecord';
import { useT } from '../../i18n';
import MeasureStep from './MeasureStep';
import ScanStep from './ScanStep';
import useRound from './useRound';

/** Scan, type, save, and scan again, all on one screen so that no step waits for a transition. */
const WeighScreen = ({ route }) => {
  const t = useT();
  const round = useRound(route.params?.growerId);
  if (round.loading) return <MissingRecord title={t('weighing.weigh')} loading />;
  if (round.entry) return <MeasureStep key={round.entry.grower.id} round={round} />;
  return <ScanStep scanner={round.scanner} saved={round.saved} />;
};

export default WeighScreen;
