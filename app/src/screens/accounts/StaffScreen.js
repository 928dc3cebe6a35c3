import { isBuyer } from '@tea-grower/domain/roles';
import { useMemo } from 'react';
import Badge from '../../components/Badge';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';

const textsOf = ({ name, phone }) => [name, phone];

const Standing = ({ member: { status, role, isAdmin, centerIds } }) => {
  const t = useT();
  if (status === 'suspended') return <Badge tone='error' label={t('accounts.states.suspended')} />;
  if (isAdmin) return <Badge icon='shield-account' label={t('accounts.staff.isAdmin')} />;
  const needsCenter = role !== 'factory' && centerIds.length === 0;
  return needsCenter && <Badge tone='waiting' label={t('accounts.staff.noCenter')} />;
};

const StaffScreen = ({ navigation }) => {
  const t = useT();
  const { records, loading } = useRecords('users');
  const staff = useMemo(
    () => sortByName(records.filter((user) => isBuyer(user) && user.status !== 'pending')),
    [records],
  );
  return (
    <RecordList
      title={t('accounts.staff.title')}
      records={staff}
      loading={loading}
      search={{ textsOf }}
      renderRow={(member) => (
        <Row
          avatar={member.name}
          title={member.name}
          subtitle={t.role(member.role)}
          badge={<Standing member={member} />}
          onPress={() => navigation.navigate('StaffMember', { id: member.id })}
        />
      )}
    />
  );
};

export default StaffScreen;
