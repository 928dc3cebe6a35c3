import inspections from '@tea-grower/domain/records/inspections';
import { sameValue } from '@tea-grower/domain/sameValue';
import { useEffect, useState } from 'react';
import ChipsField from '../../components/form/ChipsField';
import FormScreen from '../../components/form/FormScreen';
import PhotosField from '../../components/form/PhotosField';
import TextField from '../../components/form/TextField';
import useDomainForm from '../../components/form/useDomainForm';
import MissingRecord from '../../components/MissingRecord';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useChanges, useDraft, useRecord } from '../../redux/hooks';
import SignatureField from './SignatureField';
import { useTask } from './useTasks';

const draftNameOf = (refId) => `inspection/${refId}`;

/** A draft's signatures and decision were given for a boundary, and go if that has since changed. */
const resume = (draft, about) =>
  draft && !sameValue(draft.boundary, about.boundary)
    ? { findings: draft.findings, photoUrls: draft.photoUrls, ...about }
    : { ...draft, ...about };

const ReportForm = ({ about, heading, refused, onSaved }) => {
  const t = useT();
  const changes = useChanges();
  const name = draftNameOf(about.refId);
  const { draft, keep } = useDraft(name);
  const form = useDomainForm({
    fields: inspections.fields,
    initial: refused ?? resume(draft, about),
    onSubmit: async (values) => {
      if (refused) await changes.update('inspections', refused.id, values);
      else await changes.create('inspections', values, { draft: name });
      toast(t('common.saved'));
      onSaved();
    },
  });

  // A cheap phone may close the app while its gallery is open.
  const { watch } = form;
  const isDrafted = !refused;
  useEffect(() => {
    if (!isDrafted) return undefined;
    return watch((values, { type }) => type === 'change' && keep(values)).unsubscribe;
  }, [watch, keep, isDrafted]);

  return (
    <FormScreen
      form={form}
      title={t('inspections.report')}
      submitLabel={t('inspections.submit')}
      guarded={!isDrafted}
    >
      {refused?.sync?.problem && (
        <Notice
          tone='error'
          title={t.problem(refused.sync.problem)}
          message={t('shared.form.refused')}
        />
      )}
      <Text variant='strong'>{heading}</Text>
      <TextField name='findings' label={t('inspections.findings')} multiline />
      <PhotosField />
      <ChipsField
        name='decision'
        label={t('inspections.decision')}
        labelOf={(decision) => t(`inspections.choices.${decision}`)}
      />
      <SignatureField name='inspectorSig' label={t('inspections.inspectorSig')} />
      <SignatureField name='growerSig' label={t('inspections.growerSig')} />
    </FormScreen>
  );
};

/** Writes the report on the task that the params name, or corrects the refused one with `reportId`. */
const ReportFormScreen = ({ navigation, route: { params = {} } }) => {
  const t = useT();
  const { record, landName, loading } = useTask(params);
  const refused = useRecord('inspections', params.reportId);
  const draft = useDraft(draftNameOf(params.id));
  // Fixed once the form opens, so that it outlives its task and names the boundary that was seen.
  const [opened, setOpened] = useState(null);
  const subject = params.reportId ? refused : record;
  if (!opened && subject && !draft.loading) {
    setOpened({
      about: { taskType: params.taskType, refId: params.id, boundary: subject.boundary ?? [] },
      heading: [record?.growerName, landName].filter(Boolean).join(' · '),
      refused,
    });
  }
  if (!opened) return <MissingRecord title={t('inspections.report')} loading={loading} />;
  return <ReportForm {...opened} onSaved={navigation.goBack} />;
};

export default ReportFormScreen;
