import Notice from '../../components/Notice';
import SyncMark from '../../components/SyncMark';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';
import { useOwnRequest } from './useJoinRequests';

/** How a grower's request to join a centre stands, unless it was accepted. */
const OwnJoinRequest = () => {
  const t = useT();
  const changes = useChanges();
  const request = useOwnRequest();
  if (!request || request.status === 'accepted') return null;
  const { id, status, centerName: center, reason, sync } = request;
  if (status === 'declined') {
    const declined = t('registry.join.declined', { center });
    return <Notice tone='error' title={reason && declined} message={reason || declined} />;
  }
  return (
    <>
      <Notice
        tone='waiting'
        message={t('registry.join.waiting', { center })}
        action={{
          label: t('registry.join.withdraw'),
          onPress: () => changes.remove('joinRequests', id),
        }}
      />
      <SyncMark sync={sync} />
    </>
  );
};

export default OwnJoinRequest;
