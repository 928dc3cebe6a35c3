import { isGoodFix } from '@tea-grower/domain/boundary';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';

/** Says whether a walk is being recorded, or why the boundary has to be tapped. */
const PositionNotice = ({ isWalking, position, problem }) => {
  const t = useT();
  if (problem) {
    return (
      <Notice tone='waiting' title={t.problem(problem)} message={t('lands.boundary.noPosition')} />
    );
  }
  if (!isWalking) return null;
  if (!position) return <Notice tone='waiting' message={t('lands.boundary.searching')} />;
  if (isGoodFix(position)) return <Notice tone='good' message={t('lands.boundary.recording')} />;
  const value = t.number(Math.ceil(position.accuracy));
  return <Notice tone='waiting' message={t('lands.boundary.weak', { value })} />;
};

export default PositionNotice;
