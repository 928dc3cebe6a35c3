import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import roomForWords from '../themes/roomForWords';
import Text from './Text';

/** A label with its value at the right, or under it when they do not fit side by side. */
const Line = ({ label, value, total, color }) => (
  <View style={styles.line}>
    <Text
      variant={total ? 'strong' : 'body'}
      color={total ? 'ink' : 'muted'}
      style={total || !String(label).includes(' ') ? styles.whole : roomForWords(label, 100)}
    >
      {label}
    </Text>
    <Text variant={total ? 'figure' : 'strong'} color={color} align='right' style={styles.value}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.md },
  whole: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});

export default Line;
