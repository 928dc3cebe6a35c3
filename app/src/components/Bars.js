import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import Line from './Line';

const { colors, space } = theme;

/** Horizontal bars. Each item is `{ label, value, text, color }`; `text` is the value as shown. */
const Bars = ({ items, max = Math.max(...items.map(({ value }) => value)) }) => (
  <View style={styles.bars}>
    {items.map(({ label, value, text, color = 'muted' }) => {
      const share = max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;
      return (
        <View key={label} style={styles.item}>
          <Line label={label} value={text} />
          <View style={styles.track}>
            <View style={{ width: `${share * 100}%`, backgroundColor: colors[color] }} />
          </View>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bars: { gap: space.md },
  item: { gap: space.xs },
  track: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colors.line,
  },
});

export default Bars;
