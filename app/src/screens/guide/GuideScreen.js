import { isGrower } from '@tea-grower/domain/roles';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import theme from '../../themes';

const { space } = theme;

// Each step's name, and its icon.
const GROWER_STEPS = { show: 'qrcode', check: 'book-open-variant', earn: 'cash-multiple' };
const BUYER_STEPS = { identify: 'cellphone-nfc', weigh: 'scale', save: 'receipt-text-check' };

const GuideScreen = ({ navigation }) => {
  const t = useT();
  const steps = {
    ...(isGrower(useAccount()) ? GROWER_STEPS : BUYER_STEPS),
    offline: 'cloud-check',
  };
  return (
    <Screen
      title={t('guide.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {Object.entries(steps).map(([step, icon]) => (
        <View key={step} style={styles.step}>
          <Avatar icon={icon} size={56} />
          <View style={styles.words}>
            <Heading>{t(`guide.titles.${step}`)}</Heading>
            <Text color='muted'>{t(`guide.texts.${step}`)}</Text>
          </View>
        </View>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingBottom: space.sm },
  words: { flexGrow: 1, flexBasis: theme.withText(200), maxWidth: '100%' },
});

export default GuideScreen;
