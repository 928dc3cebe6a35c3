import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import Text from './Text';

const MOST_SHOWN = 99;

/** A small count, such as unread messages. Nothing shows for none. */
const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text variant='fixed' color='ground' style={styles.count}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: 10,
    backgroundColor: theme.colors.ink,
  },
  count: { fontWeight: 'bold' },
});

export default CountBadge;
