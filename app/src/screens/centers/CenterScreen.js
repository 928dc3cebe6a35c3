import Button from '../../components/Button';
import MissingRecord from '../../components/MissingRecord';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import CenterDetails from './CenterDetails';
import useGrowerCounts from './useGrowerCounts';

const CenterScreen = ({ navigation, route }) => {
  const t = useT();
  const account = useAccount();
  const center = useRecord('centers', route.params?.id);
  const { loading } = useRecords('centers');
  const countAt = useGrowerCounts();
  if (!center) return <MissingRecord title={t('centers.one')} loading={loading} />;
  const { id, dealerId } = center;
  const mayEdit = account.role === 'factory' || dealerId === account.id;
  return (
    <Screen
      title={t('centers.one')}
      footer={
        mayEdit && (
          <Button
            icon='pencil'
            label={t('common.edit')}
            onPress={() => navigation.navigate('CenterForm', { id })}
          />
        )
      }
    >
      <CenterDetails
        center={center}
        lines={[{ label: t('home.tabs.Growers'), value: t.number(countAt(id)) }]}
      />
    </Screen>
  );
};

export default CenterScreen;
