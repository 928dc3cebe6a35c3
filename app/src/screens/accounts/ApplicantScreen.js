import users, { isApplicant } from '@tea-grower/domain/records/users';
import { isBuyer } from '@tea-grower/domain/roles';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import confirm from '../../components/confirm';
import FormScreen from '../../components/form/FormScreen';
import RecordField from '../../components/form/RecordField';
import useDomainForm from '../../components/form/useDomainForm';
import MissingRecord from '../../components/MissingRecord';
import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useAccount, useApi, useRecord, useRecords, useSyncNow } from '../../redux/hooks';
import PersonBand from './PersonBand';

const ApplicantScreen = ({ navigation, route }) => {
  const t = useT();
  const api = useApi();
  const syncNow = useSyncNow();
  const approver = useAccount();
  const applicant = useRecord('users', route.params?.id);
  const { records: factories, loading } = useRecords('factories');

  const answer = async (action, values) => {
    const { id, name } = applicant;
    await api.post(`/users/${id}/${action}`, values);
    toast(t(`accounts.approvals.done.${action}`, { name }));
    // Approval gives no centre and no rights, so an admin goes on to where those are given.
    const goesOn = action === 'approve' && approver.isAdmin && isBuyer(applicant);
    if (goesOn) {
      await syncNow();
      navigation.replace('StaffMember', { id });
    } else {
      navigation.goBack();
      syncNow();
    }
  };

  const form = useDomainForm({
    fields: users.actions.approve.fields,
    onSubmit: (values) => answer('approve', values),
  });

  const title = t('accounts.approvals.application');
  if (!applicant || !(isApplicant(applicant) || form.working.current)) {
    return <MissingRecord title={title} loading={loading} />;
  }
  const { name, role, phone, district, createdAt } = applicant;
  const factoryId = isBuyer(applicant) && (applicant.factoryId ?? approver.factoryId);
  const factory = factories.find(({ id }) => id === factoryId);

  const decline = async () => {
    const confirmLabel = t('accounts.approvals.decline');
    const message = t('accounts.approvals.declineMessage', { name });
    if (await confirm({ title: confirmLabel, message, confirmLabel })) {
      await form.attempt(() => answer('decline'));
    }
  };

  return (
    <FormScreen
      form={form}
      guarded={false}
      title={title}
      submitLabel={t('accounts.approvals.approve')}
      actions={<CallButton name={name} phone={phone} />}
      band={<PersonBand name={name} detail={t.role(role)} />}
    >
      <SummaryCard
        lines={[
          { label: t('common.phone'), value: phone },
          factory && { label: t('accounts.factory'), value: factory.name },
          { label: t('common.district'), value: t.district(district) },
          { label: t('common.date'), value: t.day(createdAt) },
        ]}
      />
      {factoryId === null && (
        <RecordField name='factoryId' label={t('accounts.factory')} records={factories} />
      )}
      <Text color='muted'>{t('accounts.approvals.beSure')}</Text>
      <Button variant='danger' label={t('accounts.approvals.decline')} onPress={decline} />
    </FormScreen>
  );
};

export default ApplicantScreen;
