import { useState } from 'react';
import { ref } from '@tea-grower/domain/fields';
import { worksAt } from '@tea-grower/domain/roles';
import { MAX_FILE_MEGABYTES, MAX_ROWS } from '@tea-grower/domain/spreadsheetLimits';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import FormScreen from '../../components/form/FormScreen';
import SelectField from '../../components/form/SelectField';
import useDomainForm from '../../components/form/useDomainForm';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { optionsByName } from '../../i18n/names';
import { useAccount, useApi, useRecords, useSyncNow } from '../../redux/hooks';
import pickSpreadsheet from '../../services/pickSpreadsheet';
import ImportPreview from './ImportPreview';

const FIELDS = { centerId: ref('centers') };

const ImportForm = ({ centers, initialCenterId, onDone }) => {
  const t = useT();
  const api = useApi();
  const syncNow = useSyncNow();
  const [previewed, setPreviewed] = useState(null);
  const { added = 0, problemRows } = previewed?.report ?? {};
  const isReady = added > 0 && problemRows === 0;
  const send = (file, params) => api.upload('/growers/import', file.form, { params });

  const preview = async (centerId) => {
    const file = await pickSpreadsheet();
    if (!file) return;
    setPreviewed(null);
    setPreviewed({ file, report: await send(file, { centerId, preview: true }) });
  };

  const apply = async (centerId) => {
    const report = await send(previewed.file, { centerId });
    syncNow();
    toast(t('registryImport.done', { number: t.number(report.added) }));
    onDone();
  };

  const form = useDomainForm({
    fields: FIELDS,
    initial: { centerId: initialCenterId },
    onSubmit: ({ centerId }) => (isReady ? apply(centerId) : preview(centerId)),
  });

  return (
    <FormScreen
      form={form}
      guarded={false}
      title={t('registryImport.title')}
      submitLabel={
        isReady
          ? t('registryImport.apply', { count: added, number: t.number(added) })
          : t('registryImport.choose')
      }
      footer={
        isReady && (
          <Button
            variant='plain'
            label={t('registryImport.chooseAnother')}
            onPress={() => form.attempt(() => preview(form.getValues('centerId')))}
          />
        )
      }
    >
      <SelectField
        name='centerId'
        label={t('registryImport.center')}
        options={optionsByName(centers)}
      />
      {previewed ? (
        <ImportPreview name={previewed.file.name} report={previewed.report} />
      ) : (
        <>
          <Text>{t('registryImport.intro')}</Text>
          <Text variant='small' color='muted'>
            {t('registryImport.limits', {
              rows: t.number(MAX_ROWS),
              megabytes: MAX_FILE_MEGABYTES,
            })}
          </Text>
        </>
      )}
    </FormScreen>
  );
};

const ImportScreen = ({ navigation, route }) => {
  const t = useT();
  const account = useAccount();
  const { records, loading } = useRecords('centers');
  const centers = records.filter((center) => worksAt(account, center));
  if (centers.length === 0) {
    return (
      <Screen title={t('registryImport.title')}>
        <Empty loading={loading} icon='map-marker-outline' hint={t('registryImport.noCenter')} />
      </Screen>
    );
  }
  const onlyCenterId = !loading && centers.length === 1 ? centers[0].id : null;
  return (
    <ImportForm
      centers={centers}
      initialCenterId={route.params?.centerId ?? onlyCenterId}
      onDone={navigation.goBack}
    />
  );
};

export default ImportScreen;
