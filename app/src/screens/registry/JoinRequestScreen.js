import { checkBookNo, suggestBookNo } from '@tea-grower/domain/bookNumbers';
import likelyDuplicates from '@tea-grower/domain/likelyDuplicates';
import joinRequests, { isUnanswered } from '@tea-grower/domain/records/joinRequests';
import { useState } from 'react';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import FormScope from '../../components/form/FormScope';
import FormScreen from '../../components/form/FormScreen';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import MissingRecord from '../../components/MissingRecord';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useChanges, useRecord, useRecords } from '../../redux/hooks';
import PersonBand from '../accounts/PersonBand';
import BookNoField from './BookNoField';
import Lookalikes from './Lookalikes';

const { accept, decline } = joinRequests.actions;

const DeclineSheet = ({ onDecline, onClose }) => {
  const t = useT();
  const form = useDomainForm({ fields: decline.fields, onSubmit: onDecline });
  const title = t('accounts.approvals.decline');
  return (
    <Sheet title={title} onClose={onClose}>
      <FormScope form={form}>
        <TextField name='reason' label={t('registry.requests.reason')} optional />
        <SubmitButton label={title} />
      </FormScope>
    </Sheet>
  );
};

const Answer = ({ request, growers, onAnswered }) => {
  const t = useT();
  const changes = useChanges();
  const [isDeclining, setDeclining] = useState(false);
  const { id, growerId, growerName: name, phone, centerId, centerName, sync } = request;
  const isRefused = sync?.state === 'refused';
  const mayAnswer = isUnanswered(request) || isRefused;

  const answer = async (action, values) => {
    await changes.act('joinRequests', id, action, values);
    setDeclining(false);
    toast(t('common.saved'));
    onAnswered();
  };

  const present = growers.find((grower) => grower.id === growerId);
  const form = useDomainForm({
    fields: accept.fields,
    initial: {
      leafBookNo: request.leafBookNo ?? present?.leafBookNo ?? suggestBookNo(growers, centerId),
    },
    onSubmit: (values) => {
      checkBookNo({ id: growerId, ...values }, growers);
      return answer('accept', values);
    },
  });

  const unclaimed = growers.filter(({ userId }) => !userId);
  return (
    <FormScreen
      form={form}
      guarded={false}
      readOnly={!mayAnswer}
      title={t('registry.requests.one')}
      submitLabel={t('registry.requests.accept')}
      actions={<CallButton name={name} phone={phone} />}
      band={<PersonBand name={name} detail={`${centerName} · ${phone}`} />}
    >
      {isRefused && <Notice tone='error' message={t.problem(sync.problem)} />}
      {mayAnswer ? (
        <>
          <Lookalikes
            growers={likelyDuplicates({ name, phone }, unclaimed)}
            message={t('registry.requests.mayHaveBook')}
          />
          <BookNoField />
          <Button
            variant='danger'
            label={t('accounts.approvals.decline')}
            onPress={() => setDeclining(true)}
          />
        </>
      ) : (
        <Notice tone='good' message={t('registry.requests.answered')} />
      )}
      {isDeclining && (
        <DeclineSheet
          onDecline={(values) => answer('decline', values)}
          onClose={() => setDeclining(false)}
        />
      )}
    </FormScreen>
  );
};

const JoinRequestScreen = ({ navigation, route }) => {
  const t = useT();
  const request = useRecord('joinRequests', route.params?.id);
  const { records, loading } = useRecords('growers');
  if (!request || loading)
    return <MissingRecord title={t('registry.requests.one')} loading={loading} />;
  return <Answer request={request} growers={records} onAnswered={navigation.goBack} />;
};

export default JoinRequestScreen;
