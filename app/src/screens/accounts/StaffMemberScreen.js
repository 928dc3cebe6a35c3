import { View } from 'react-native';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import CheckRow from '../../components/CheckRow';
import confirm from '../../components/confirm';
import MissingRecord from '../../components/MissingRecord';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import usePress from '../../components/usePress';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import MemberCenters from './MemberCenters';
import PersonBand from './PersonBand';
import ResetCodeButton from './ResetCodeButton';
import useCommand from './useCommand';

const Right = ({ member, right, label, detail }) => {
  const t = useT();
  const command = useCommand();
  const { id } = useAccount();
  const [toggle, busy] = usePress(async () => {
    const stepsDown = right === 'isAdmin' && member.id === id;
    const question = {
      title: label,
      message: t('accounts.staff.stepDown'),
      confirmLabel: t('accounts.staff.giveUp'),
    };
    if (stepsDown && !(await confirm(question))) return;
    await command(`/users/${member.id}/grant`, { [right]: !member[right] });
  });
  return (
    <CheckRow
      role='switch'
      label={label}
      detail={detail}
      checked={member[right]}
      aria-busy={busy}
      onChange={toggle}
    />
  );
};

const Suspension = ({ member: { id, name, status } }) => {
  const t = useT();
  const command = useCommand();
  if (status === 'suspended') {
    return (
      <Notice
        tone='error'
        title={t('accounts.states.suspended')}
        message={t('accounts.staff.suspended')}
        action={{
          label: t('accounts.staff.reinstate'),
          onPress: () => command(`/users/${id}/reinstate`),
        }}
      />
    );
  }
  const label = t('accounts.staff.suspend');
  const suspend = async () => {
    const message = t('accounts.staff.suspendMessage', { name });
    if (await confirm({ title: label, message, confirmLabel: label })) {
      await command(`/users/${id}/suspend`);
    }
  };
  return <Button variant='danger' icon='account-cancel-outline' label={label} onPress={suspend} />;
};

const StaffMemberScreen = ({ route }) => {
  const t = useT();
  const admin = useAccount();
  const member = useRecord('users', route.params?.id);
  const { loading } = useRecords('users');
  const title = t('accounts.staff.title');
  if (!member) return <MissingRecord title={title} loading={loading} />;
  const { id, name, role, phone } = member;
  return (
    <Screen
      title={title}
      actions={<CallButton name={name} phone={phone} />}
      band={<PersonBand name={name} detail={`${t.role(role)} · ${phone}`} />}
    >
      {role === 'factory' ? (
        <View>
          <Right
            member={member}
            right='isAdmin'
            label={t('accounts.staff.isAdmin')}
            detail={t('accounts.staff.isAdminHint')}
          />
          <Right
            member={member}
            right='canPay'
            label={t('accounts.staff.canPay')}
            detail={t('accounts.staff.canPayHint')}
          />
        </View>
      ) : (
        <MemberCenters member={member} />
      )}
      {id !== admin.id && (
        <>
          <ResetCodeButton userId={id} name={name} />
          <Suspension member={member} />
        </>
      )}
    </Screen>
  );
};

export default StaffMemberScreen;
