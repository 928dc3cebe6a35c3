import Bars from '../../components/Bars';
import { useT } from '../../i18n';
import { useSyncStatus } from '../../redux/hooks';

const SyncProgress = () => {
  const t = useT();
  const { progress } = useSyncStatus();
  if (!progress) return null;
  const { done, total } = progress;
  const text = t('sync.progress', { done: t.number(done), total: t.number(total) });
  return <Bars max={total} items={[{ label: t('sync.syncing'), value: done, text }]} />;
};

export default SyncProgress;
