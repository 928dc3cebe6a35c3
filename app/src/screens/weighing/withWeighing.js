import MissingRecord from '../../components/MissingRecord';
import { useT } from '../../i18n';
import { useRecord, useRecords } from '../../redux/hooks';

/** Makes a screen that gets the `weighing` which its params name, once that has loaded. */
export default (Loaded) => {
  const WeighingScreen = ({ route: { params: { weighingId, day } = {} }, navigation }) => {
    const t = useT();
    const { loading } = useRecords('weighings', day);
    const weighing = useRecord('weighings', weighingId, day);
    if (!weighing) return <MissingRecord title={t('weighing.receipt.title')} loading={loading} />;
    return <Loaded key={weighingId} weighing={weighing} navigation={navigation} />;
  };
  return WeighingScreen;
};
