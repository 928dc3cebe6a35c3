import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import useApplicants from './useApplicants';

const ApprovalsScreen = ({ navigation }) => {
  const t = useT();
  const { applicants, loading } = useApplicants();
  return (
    <RecordList
      title={t('home.tabs.Approvals')}
      records={applicants}
      loading={loading}
      emptyIcon='account-check'
      emptyHint={t('accounts.approvals.none')}
      renderRow={({ id, name, role, phone }) => (
        <Row
          avatar={name}
          title={name}
          subtitle={`${t.role(role)} · ${phone}`}
          onPress={() => navigation.navigate('Applicant', { id })}
        />
      )}
    />
  );
};

export default ApprovalsScreen;
