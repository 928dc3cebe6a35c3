import { Linking } from 'react-native';
import { useT } from '../i18n';
import IconButton from './IconButton';

/** Opens the phone's dialler with someone's number. */
const CallButton = ({ name, phone }) => {
  const t = useT();
  return (
    <IconButton
      icon='phone'
      label={t('accounts.call', { name })}
      onPress={() => Linking.openURL(`tel:${phone}`)}
    />
  );
};

export default CallButton;
