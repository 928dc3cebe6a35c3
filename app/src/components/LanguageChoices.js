import { StyleSheet, View } from 'react-native';
import { LANGUAGE_NAMES } from '../i18n';
import theme from '../themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const { colors, radius, space } = theme;

/** The three languages, each in its own script. */
const LanguageChoices = ({ current, onChoose }) => (
  <View style={styles.choices}>
    {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
      <Touchable
        key={language}
        onPress={() => onChoose(language)}
        style={[styles.choice, language === current && styles.current]}
      >
        <Text variant='title' lang={language} accessibilityLanguage={language} style={styles.name}>
          {name}
        </Text>
        <Icon name={language === current ? 'check-circle' : 'chevron-right'} />
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  choices: { gap: space.md },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.lg,
    paddingHorizontal: space.xl,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  current: { borderColor: colors.ink, backgroundColor: colors.card },
  name: { flex: 1 },
});

export default LanguageChoices;
