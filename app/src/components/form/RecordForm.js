import { useNavigation } from '@react-navigation/native';
import kinds from '@tea-grower/domain/records/index';
import { changedFields } from '@tea-grower/domain/sameValue';
import { useEffect, useState } from 'react';
import { useT } from '../../i18n';
import { useChanges, useRecord, useRecords } from '../../redux/hooks';
import Button from '../Button';
import confirm from '../confirm';
import MissingRecord from '../MissingRecord';
import Notice from '../Notice';
import toast from '../toast';
import FormScreen from './FormScreen';
import useDomainForm from './useDomainForm';

const editableOf = (fields, record) =>
  Object.fromEntries(
    Object.entries(record).filter(([name]) => fields[name] && !fields[name].derived),
  );

const Editor = ({
  kind,
  record,
  initial,
  prepare,
  onSaved,
  onDeleted,
  deletable,
  children,
  ...screen
}) => {
  const t = useT();
  const navigation = useNavigation();
  const changes = useChanges();
  const { fields } = kinds[kind];
  const [opened] = useState(() => record && editableOf(fields, record));
  const refusal = record?.sync?.state === 'refused' ? record.sync.problem : undefined;

  const save = async (typed) => {
    const input = prepare ? await prepare(typed) : typed;
    if (!record) return changes.create(kind, input);
    // Only what was changed here is sent, so that someone else's edit of another field stands.
    const changed = changedFields(opened, input);
    if (!refusal && Object.keys(changed).length === 0) return record;
    return changes.update(kind, record.id, refusal ? input : changed);
  };

  const form = useDomainForm({
    fields,
    initial: { ...initial, ...opened },
    unchecked: true,
    onSubmit: async (input) => {
      const saved = await save(input);
      // The form may stay under the next screen, and has nothing left to ask about.
      form.reset(form.getValues());
      toast(t('common.saved'));
      await (onSaved ? onSaved(saved) : navigation.goBack());
    },
  });

  const { setError, shown } = form;
  useEffect(() => {
    if (!shown.has(refusal?.field)) return;
    setError(refusal.field, { type: refusal.code, problem: refusal });
  }, [refusal, setError, shown]);

  const remove = async () => {
    const agreed = await confirm({
      title: t('shared.form.deleteTitle'),
      message: t('shared.form.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!agreed) return;
    await form.attempt(async () => {
      await changes.remove(kind, record.id);
      toast(t('common.deleted'));
      await (onDeleted ? onDeleted() : navigation.goBack());
    });
  };

  return (
    <FormScreen form={form} {...screen}>
      {refusal && (
        <Notice tone='error' title={t.problem(refusal)} message={t('shared.form.refused')} />
      )}
      {typeof children === 'function' ? children({ form, record }) : children}
      {record && deletable && !screen.readOnly && (
        <Button
          variant='danger'
          icon='trash-can-outline'
          label={t('common.delete')}
          onPress={remove}
        />
      )}
    </FormScreen>
  );
};

/**
 * Creates a record of `kind` from `initial`, or edits the one with `id` (in `period`, if it is history).
 * `prepare(input)` may add to what is saved. After saving it goes back, or calls `onSaved(record)`.
 * Its children are fields, or a function of `{ form, record }`. Other props go to FormScreen.
 */
const RecordForm = ({ kind, id, period, deletable = true, ...props }) => {
  const current = useRecord(kind, id, period);
  const { loading } = useRecords(kind, period);
  // The form outlives its record, so that nothing typed is lost if that is deleted meanwhile.
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const record = id ? (current ?? last) : undefined;
  if (id && record?.id !== id) return <MissingRecord title={props.title} loading={loading} />;
  return <Editor key={id} kind={kind} record={record} deletable={deletable} {...props} />;
};

export default RecordForm;
