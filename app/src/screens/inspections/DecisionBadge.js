import Badge from '../../components/Badge';
import { useT } from '../../i18n';

const TONES = { approved: 'good', rejected: 'error' };

const DecisionBadge = ({ report: { decision, outdated } }) => {
  const t = useT();
  if (outdated) return <Badge label={t('inspections.notApplied')} />;
  return <Badge tone={TONES[decision]} label={t(`inspections.decisions.${decision}`)} />;
};

export default DecisionBadge;
