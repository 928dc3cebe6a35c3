import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useT } from '../../i18n';

const CheckButton = ({ variant = 'outlined' }) => {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon='truck-check-outline'
      label={t('bags.gate.check')}
      onPress={() => navigation.navigate('LorryCheck')}
    />
  );
};

export default CheckButton;
