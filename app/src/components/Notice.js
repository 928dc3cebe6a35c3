import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import tones, { tinted } from '../themes/tones';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** A banner that explains or warns. `action` is `{ label, onPress }`: the remedy, if there is one. */
const Notice = ({ message, title, tone = 'info', icon = tones[tone].icon, action, style }) => {
  const { color } = tones[tone];
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, tinted(tone), style]}>
      <View style={styles.line}>
        <Icon name={icon} color={color} />
        <View style={styles.words}>
          {title ? (
            <Text variant='strong' color={color}>
              {title}
            </Text>
          ) : null}
          <Text color={color}>{message}</Text>
        </View>
      </View>
      {action && <Button variant='outlined' style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space.sm,
    padding: theme.space.md,
    borderRadius: theme.radius,
  },
  action: { minHeight: theme.sizes.touch, maxWidth: '100%', marginLeft: 'auto' },
  line: {
    flexGrow: 1,
    flexBasis: theme.withText(190),
    maxWidth: '100%',
    flexDirection: 'row',
    gap: theme.space.sm,
  },
  words: { flex: 1 },
});

export default Notice;
