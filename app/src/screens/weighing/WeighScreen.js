import { rememberedMeasure } from '@tea-grower/domain/weighingHabits';
import MissingRecord from '../../components/MissingRecord';
import Steps from '../../components/Steps';
import { useT } from '../../i18n';
import MeasureStep from './MeasureStep';
import ScanStep from './ScanStep';
import useRound from './useRound';

const NOBODY = { entry: { grower: { name: '' }, edits: {} }, typed: rememberedMeasure([]) };

/** Scan, type, save, and scan again, all on one screen so that no step waits for a transition. */
const WeighScreen = ({ route }) => {
  const t = useT();
  const round = useRound(route.params?.growerId);
  if (round.loading) return <MissingRecord title={t('weighing.weigh')} loading />;
  const scanning = <ScanStep scanner={round.scanner} saved={round.saved} />;
  const measuring = <MeasureStep round={round.entry ? round : { ...round, ...NOBODY }} />;
  return (
    <Steps name={round.entry?.grower.id} next={round.entry ? scanning : measuring}>
      {round.entry ? measuring : scanning}
    </Steps>
  );
};

export default WeighScreen;
