import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import { useSyncStatus } from '../../redux/hooks';

const ClockWarning = () => {
  const t = useT();
  const clockWrong = useSyncStatus('clockWrong');
  return (
    clockWrong && (
      <Notice
        tone='waiting'
        icon='clock-alert-outline'
        title={t('sync.clock.title')}
        message={t('sync.clock.message')}
      />
    )
  );
};

export default ClockWarning;
