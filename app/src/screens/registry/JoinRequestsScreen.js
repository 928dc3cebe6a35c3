import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useOpenRequests } from './useJoinRequests';

const JoinRequestsScreen = ({ navigation }) => {
  const t = useT();
  const { requests, loading } = useOpenRequests();
  return (
    <RecordList
      title={t('registry.requests.title')}
      records={requests}
      loading={loading}
      emptyIcon='account-plus-outline'
      emptyHint={t('registry.requests.none')}
      renderRow={({ id, growerName, centerName, askedAt, sync }) => (
        <Row
          avatar={growerName}
          title={growerName}
          subtitle={`${centerName} · ${t.shortDay(askedAt)}`}
          sync={sync}
          onPress={() => navigation.navigate('JoinRequest', { id })}
        />
      )}
    />
  );
};

export default JoinRequestsScreen;
