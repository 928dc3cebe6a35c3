import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import teaShoot from '../assets/teaShoot';
import { useT } from '../i18n';
import theme from '../themes';
import Text from './Text';

const SIZE = 56;

/** The tea shoot, beside the app's name in the interface language. */
const Wordmark = () => {
  const t = useT();
  return (
    <View style={styles.row}>
      <Svg width={SIZE} height={SIZE} viewBox='0 0 100 100' style={styles.mark} aria-hidden>
        {teaShoot.map((path) => (
          <Path key={path} d={path} fill={theme.colors.ink} fillRule='evenodd' />
        ))}
      </Svg>
      <Text variant='figure' style={styles.name}>
        {t('common.appName')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.md },
  mark: { flexShrink: 0 },
  name: { flexGrow: 1, flexBasis: theme.withText(200), maxWidth: '100%' },
});

export default Wordmark;
