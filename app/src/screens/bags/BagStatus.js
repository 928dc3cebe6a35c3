import Badge from '../../components/Badge';
import { useT } from '../../i18n';

const MARKS = {
  empty: { tone: 'info', icon: 'sack-outline' },
  filled: { tone: 'waiting', icon: 'sack' },
  received: { tone: 'good' },
};

const BagStatus = ({ status }) => {
  const t = useT();
  return <Badge label={t(`bags.status.${status}`)} {...MARKS[status]} />;
};

export default BagStatus;
