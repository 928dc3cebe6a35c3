import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import Avatar from './Avatar';
import Text from './Text';

/** What stands in for missing content: a one-line hint, or a spinner while `loading`. */
const Empty = ({ hint, icon = 'leaf', loading, testID, children }) => {
  const t = useT();
  return (
    <View testID={testID} style={styles.empty} aria-busy={Boolean(loading)}>
      {loading ? (
        <ActivityIndicator size='large' color={theme.colors.ink} aria-hidden />
      ) : (
        <Avatar icon={icon} size={72} />
      )}
      <Text color='muted' align='center' style={styles.hint}>
        {loading ? t('common.loading') : hint}
      </Text>
      {!loading && children}
    </View>
  );
};

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: theme.space.lg,
    paddingVertical: theme.space.xxl,
    paddingHorizontal: theme.space.xl,
  },
  hint: { maxWidth: '100%' },
});

export default Empty;
