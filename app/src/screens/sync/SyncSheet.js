import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useQueue, useSyncNow, useSyncStatus } from '../../redux/hooks';
import { needsAttention } from '../../sync/queue/entries';
import ClockWarning from './ClockWarning';
import cloudStateOf from './cloudStateOf';
import SyncProgress from './SyncProgress';

const countByKind = (entries) => {
  const counts = new Map();
  entries.forEach(({ kind }) => counts.set(kind, (counts.get(kind) ?? 0) + 1));
  return [...counts];
};

const SyncSheet = ({ onClose }) => {
  const t = useT();
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const status = useSyncStatus();
  const { name, icon, tone, count } = cloudStateOf(status);
  const waiting = useQueue().filter((entry) => !needsAttention(entry));
  const review = () => {
    onClose();
    navigation.navigate('NeedsAttention');
  };
  return (
    <Sheet
      title={t('sync.title')}
      onClose={onClose}
      footer={<Button icon='sync' label={t('sync.syncNow')} onPress={syncNow} />}
    >
      <Notice
        tone={tone}
        icon={icon}
        title={t(`sync.state.${name}`, { number: t.number(count) })}
        message={t(`sync.explanation.${name}`)}
        action={name === 'attention' && { label: t('sync.review'), onPress: review }}
      />
      {status.problem && <Notice icon='cloud-off-outline' message={t.problem(status.problem)} />}
      <ClockWarning />
      <SyncProgress />
      <SummaryCard
        lines={[
          {
            label: t('sync.lastSync'),
            value: status.lastSyncAt ? t.dateTime(status.lastSyncAt) : t('sync.never'),
          },
          ...countByKind(waiting).map(([kind, number]) => ({
            label: t(`sync.kinds.${kind}`),
            value: t('sync.waitingCount', { number: t.number(number) }),
          })),
        ]}
      />
    </Sheet>
  );
};

export default SyncSheet;
