import compareText from '@tea-grower/domain/compareText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import Notice from '../../components/Notice';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useAccount, useApi, useRecord, useRecords, useSyncNow } from '../../redux/hooks';
import pickSpreadsheet from '../../services/pickSpreadsheet';

const latestFirst = (a, b) => compareText(b.month, a.month) || b.number - a.number;

/** After a restore: the runs that the server knows, ways to put back lost ones, and the confirmation. */
const PaidRunsScreen = ({ navigation }) => {
  const t = useT();
  const api = useApi();
  const syncNow = useSyncNow();
  const restoredAt = useRecord('factories', useAccount().factoryId)?.restoredAt;
  const { records, loading } = useRecords('payoutRuns');

  const putBackFromFile = async () => {
    const file = await pickSpreadsheet();
    if (!file) return;
    await api.upload('/payouts/recover-file', file.form);
    await syncNow();
    toast(t('common.saved'));
  };

  const allowPayouts = async () => {
    const agreed = await confirm({
      title: t('money.restore.confirmTitle'),
      message: t('money.restore.confirmMessage'),
      confirmLabel: t('money.restore.allow'),
    });
    if (!agreed) return;
    await api.post('/payouts/confirm', { restoredAt });
    await syncNow();
    navigation.goBack();
  };

  return (
    <RecordList
      title={t('money.restore.title')}
      records={[...records].sort(latestFirst)}
      loading={loading}
      emptyHint={t('money.restore.noRuns')}
      header={
        restoredAt && (
          <>
            <Notice tone='waiting' message={t('money.restore.explain')} />
            <Button
              variant='outlined'
              icon='file-upload-outline'
              label={t('money.restore.fromFile')}
              onPress={putBackFromFile}
            />
            <Button
              variant='plain'
              label={t('money.restore.noFile')}
              onPress={() => navigation.navigate('PaidRunTotal')}
            />
          </>
        )
      }
      footer={restoredAt && <Button label={t('money.restore.confirm')} onPress={allowPayouts} />}
      renderRow={({ month, number, at, payLkr, recoveredAt }) => (
        <Row
          title={t('money.monthRun', { month: t.month(month), number })}
          subtitle={t.dateTime(at)}
          figure={t.rupees(payLkr)}
          badge={recoveredAt && <Badge tone='good' label={t('money.restore.putBack')} />}
        />
      )}
    />
  );
};

export default PaidRunsScreen;
