import { maySubmit } from '@tea-grower/domain/records/lands';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import LandSummary from '../../components/lands/LandSummary';
import MissingRecord from '../../components/MissingRecord';
import Screen from '../../components/Screen';
import SyncMark from '../../components/SyncMark';
import toast from '../../components/toast';
import { useT } from '../../i18n';
import { useChanges, useRecord, useRecords } from '../../redux/hooks';
import ReportsOn from '../inspections/ReportsOn';

const LandScreen = ({ navigation, route }) => {
  const t = useT();
  const changes = useChanges();
  const id = route.params?.id;
  const land = useRecord('lands', id);
  const { loading } = useRecords('lands');
  if (!land) return <MissingRecord title={t('lands.land')} loading={loading} />;

  const submit = async () => {
    await changes.update('lands', id, { verification: 'submitted' });
    toast(t('lands.submitted'));
  };

  return (
    <Screen
      title={t('lands.land')}
      actions={
        <IconButton
          icon='pencil-outline'
          label={t('lands.edit')}
          onPress={() => navigation.navigate('LandForm', { id })}
        />
      }
      footer={maySubmit(land) && <Button label={t('lands.submit')} onPress={submit} />}
    >
      <SyncMark sync={land.sync} />
      <LandSummary land={land} />
      <ReportsOn refId={id} />
    </Screen>
  );
};

export default LandScreen;
