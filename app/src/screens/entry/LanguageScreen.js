import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Column from '../../components/Column';
import Hatch from '../../components/Hatch';
import LanguageChoices from '../../components/LanguageChoices';
import Text from '../../components/Text';
import Wordmark from '../../components/Wordmark';
import { LANGUAGE_NAMES, translatorFor } from '../../i18n';
import { useLanguage } from '../../redux/session';
import theme from '../../themes';

const { colors, space } = theme;

/** The first screen of a fresh install. It speaks all three languages, as none is known yet. */
const LanguageScreen = () => {
  const [, setLanguage] = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView testID='screen-Language' contentContainerStyle={{ paddingBottom: bottom }}>
      <View style={[styles.band, { paddingTop: top + space.xxl }]}>
        <Column style={styles.wordmark}>
          <Wordmark />
        </Column>
      </View>
      <Hatch />
      <Column style={styles.content}>
        <View>
          {Object.keys(LANGUAGE_NAMES).map((language) => (
            <Text key={language} lang={language} color='muted'>
              {translatorFor(language)('entry.chooseLanguage')}
            </Text>
          ))}
        </View>
        <LanguageChoices onChoose={setLanguage} />
      </Column>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  band: { paddingBottom: space.xxl, backgroundColor: colors.band },
  wordmark: { paddingHorizontal: space.xl },
  content: { gap: space.xl, padding: space.xl },
});

export default LanguageScreen;
