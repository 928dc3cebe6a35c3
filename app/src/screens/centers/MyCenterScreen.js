import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Screen from '../../components/Screen';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import CenterDetails from './CenterDetails';

const MyCenterScreen = ({ navigation }) => {
  const t = useT();
  const grower = useRecord('growers', useAccount().growerId);
  const center = useRecord('centers', grower?.centerId);
  const { loading } = useRecords('centers');
  const join = () => navigation.navigate('Join');
  if (!center) {
    return (
      <Screen title={t('centers.mine')}>
        <Empty icon='store-marker-outline' loading={loading} hint={t('registry.join.why')}>
          <Button label={t('registry.join.title')} onPress={join} />
        </Empty>
      </Screen>
    );
  }
  const { leafBookNo } = grower;
  return (
    <Screen title={t('centers.mine')}>
      <CenterDetails
        center={center}
        lines={[leafBookNo && { label: t('registry.bookNo'), value: leafBookNo }]}
      />
      <Button variant='outlined' label={t('centers.change')} onPress={join} />
    </Screen>
  );
};

export default MyCenterScreen;
