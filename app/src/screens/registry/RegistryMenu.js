import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDeclared } from '../../components/declared';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { useT } from '../../i18n';

const TOOLS = [
  { screen: 'GrowerCards', label: 'registry.cards.title', icon: 'printer-outline' },
  { screen: 'ImportGrowers', label: 'registryImport.title', icon: 'file-upload-outline' },
  { screen: 'JoinRequests', label: 'registry.requests.title', icon: 'account-plus-outline' },
];

/** The office's work on the registry as a whole. */
const RegistryMenu = ({ centerId }) => {
  const t = useT();
  const navigation = useNavigation();
  const { screens } = useDeclared();
  const [open, setOpen] = useState(false);
  const go = (screen) => {
    setOpen(false);
    navigation.navigate(screen, { centerId });
  };
  return (
    <>
      <IconButton icon='dots-vertical' label={t('registry.tools')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('registry.tools')} onClose={() => setOpen(false)}>
        <View>
          {TOOLS.filter(({ screen }) => screens[screen]).map(({ screen, label, icon }) => (
            <Row key={screen} flush icon={icon} title={t(label)} onPress={() => go(screen)} />
          ))}
        </View>
      </Sheet>
    </>
  );
};

export default RegistryMenu;
