import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import Heading from './Heading';
import Line from './Line';

const { colors, radius, space } = theme;

/** The pale card. `lines` and `total` are `{ label, value, color }`; a falsy line is left out. */
const SummaryCard = ({ title, badge, lines = [], total, children, testID }) => {
  const shown = lines.filter(Boolean);
  return (
    <View style={styles.card} testID={testID}>
      {title ? <Heading>{title}</Heading> : null}
      {badge}
      {shown.map(({ key, ...line }) => (
        <Line key={key ?? line.label} {...line} />
      ))}
      {total && (
        <View style={shown.length > 0 && styles.total}>
          <Line total {...total} />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius, backgroundColor: colors.card },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.outline },
});

export default SummaryCard;
