import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useSyncStatus } from '../../redux/hooks';
import ClockWarning from './ClockWarning';
import SyncProgress from './SyncProgress';

const FirstDownload = () => {
  const t = useT();
  const { progress, problem } = useSyncStatus();
  if (!progress && !problem) return null;
  return (
    <>
      <Notice
        icon='cloud-download'
        title={t('sync.state.downloading')}
        message={problem ? t.problem(problem) : t('sync.explanation.downloading')}
      />
      <SyncProgress />
    </>
  );
};

/** What must not wait for someone to open the sync sheet. */
const SyncNotices = () => {
  const t = useT();
  const navigation = useNavigation();
  const attention = useSyncStatus('attention');
  const firstDownloadDone = useSyncStatus('firstDownloadDone');
  return (
    <>
      {attention > 0 && (
        <Notice
          tone='error'
          message={t('sync.state.attention', { number: t.number(attention) })}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('NeedsAttention') }}
        />
      )}
      <ClockWarning />
      {!firstDownloadDone && <FirstDownload />}
    </>
  );
};

export default SyncNotices;
