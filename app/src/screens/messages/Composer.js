import messages from '@tea-grower/domain/records/messages';
import { useFormState } from 'react-hook-form';
import FormScope from '../../components/form/FormScope';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import useLeaveGuard from '../../components/form/useLeaveGuard';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';

const FIELDS = { text: messages.fields.text };

const Composer = ({ threadId }) => {
  const t = useT();
  const changes = useChanges();
  const form = useDomainForm({
    fields: FIELDS,
    onSubmit: async ({ text }) => {
      await changes.create('messages', { threadId, text });
      form.reset();
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  useLeaveGuard(isDirty, form.working);
  return (
    <FormScope form={form}>
      <TextField name='text' label={t('messages.text')} enterKeyHint='send' />
      <SubmitButton icon='send' label={t('messages.send')} />
    </FormScope>
  );
};

export default Composer;
