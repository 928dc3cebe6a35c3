import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import tones, { tinted } from '../themes/tones';
import Icon from './Icon';
import Text from './Text';

/** A status as an icon and a word. `tone` is info, good, waiting or error. */
const Badge = ({ label, tone = 'info', icon = tones[tone].icon, style }) => (
  <View style={[styles.badge, tinted(tone), style]}>
    <Icon name={icon} color={tones[tone].color} size={16} />
    <Text variant='small' color={tones[tone].color} style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    borderRadius: theme.radius,
  },
  label: { flexShrink: 1 },
});

export default Badge;
