import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useT } from '../../i18n';
import { useSetting } from '../../redux/hooks';
import theme from '../../themes';

const { colors, radius, space } = theme;

/** Offers the guide on the home, until it has been opened or dismissed. It covers nothing. */
const GuideInvitation = () => {
  const t = useT();
  const navigation = useNavigation();
  const [seen, setSeen] = useSetting('guideSeen', false);
  if (seen) return null;
  const open = () => {
    setSeen(true);
    navigation.navigate('Guide');
  };
  return (
    <View style={styles.card}>
      <Touchable onPress={open} style={styles.offer}>
        <Icon name='help-circle-outline' />
        <Text style={styles.words}>{t('guide.invitation')}</Text>
      </Touchable>
      <IconButton icon='close' label={t('guide.dismiss')} onPress={() => setSeen(true)} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radius, borderWidth: 1, borderColor: colors.line },
  offer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  words: { flex: 1 },
});

export default GuideInvitation;
