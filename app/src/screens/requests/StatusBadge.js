import Badge from '../../components/Badge';
import { useT } from '../../i18n';

export const STATUS_LOOKS = {
  sent: { tone: 'waiting', icon: 'send-outline' },
  accepted: { tone: 'info', icon: 'thumb-up-outline' },
  in_progress: { tone: 'info', icon: 'progress-wrench' },
  done: { tone: 'good', icon: 'check-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  cancelled: { tone: 'error', icon: 'cancel' },
};

const StatusBadge = ({ status }) => {
  const t = useT();
  return <Badge {...STATUS_LOOKS[status]} label={t(`requests.statuses.${status}`)} />;
};

export default StatusBadge;
