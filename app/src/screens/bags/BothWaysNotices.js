import { useNavigation } from '@react-navigation/native';
import { deliveredBothWays } from '@tea-grower/domain/lorries';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';
import paramsOf from '../weighing/paramsOf';

/** Points out a day's direct deliveries that may be leaf which a collector also weighed. */
const BothWaysNotices = ({ weighings }) => {
  const t = useT();
  const navigation = useNavigation();
  return deliveredBothWays(weighings).map(({ direct, fieldKg }) => (
    <Notice
      key={direct.id}
      tone='waiting'
      icon='alert'
      message={t('bags.gate.alsoInField', { name: direct.growerName, kg: t.kg(fieldKg) })}
      action={{
        label: t('leafBook.queries.receipt'),
        onPress: () => navigation.navigate('Receipt', paramsOf(direct)),
      }}
    />
  ));
};

export default BothWaysNotices;
