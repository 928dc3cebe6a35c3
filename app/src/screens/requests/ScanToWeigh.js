import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import ScanSheet from '../../components/scanning/ScanSheet';
import { useT } from '../../i18n';

/** On the collection screens: a grower's tag or card opens their weighing. */
const ScanToWeigh = () => {
  const t = useT();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const weigh = ({ id }) => {
    setOpen(false);
    navigation.navigate('Weigh', { growerId: id });
  };
  return (
    <>
      <IconButton
        icon='contactless-payment-circle-outline'
        label={t('requests.scan')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ScanSheet title={t('requests.scan')} onGrower={weigh} onClose={() => setOpen(false)} />
      )}
    </>
  );
};

export default ScanToWeigh;
