import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { useT } from '../../i18n';

export const bookOf = (t, { leafBookNo }) =>
  leafBookNo ? t('scanning.book', { number: leafBookNo }) : t('registry.noBook');

/** A grower in a list, which opens them. `detail` follows their book number. */
const GrowerRow = ({ grower, detail, ...row }) => {
  const t = useT();
  const navigation = useNavigation();
  const { id, name, sync } = grower;
  return (
    <Row
      avatar={name}
      title={name}
      subtitle={[bookOf(t, grower), detail].filter(Boolean).join(' · ')}
      sync={sync}
      onPress={() =>
        navigation.navigate(sync?.state === 'refused' ? 'GrowerForm' : 'Grower', { id })
      }
      {...row}
    />
  );
};

export default GrowerRow;
