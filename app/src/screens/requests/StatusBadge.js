import { isGrower } from '@tea-grower/domain/roles';
import Badge from '../../components/Badge';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';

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
  const isOwn = isGrower(useAccount());
  if (status === 'sent' && !isOwn) return <Badge tone='waiting' label={t('requests.isNew')} />;
  return <Badge {...STATUS_LOOKS[status]} label={t(`requests.statuses.${status}`)} />;
};

export default StatusBadge;
