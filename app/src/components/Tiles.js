import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const { colors, radius, space, withText } = theme;

// Empty cells keep a short last row as narrow as the rows above it.
const FILLERS = ['first', 'second', 'third'];

const useNoCount = () => 0;

const Tile = ({ label, icon, onPress, useCount = useNoCount }) => {
  const count = useCount();
  return (
    <View style={styles.cell}>
      <Touchable onPress={onPress} style={styles.tile} testID='tile'>
        <Icon name={icon} size={30} />
        <Text align='center' style={styles.label}>
          {label}
        </Text>
        <CountBadge count={count} style={styles.count} />
      </Touchable>
    </View>
  );
};

/** A grid of `{ label, icon, onPress, useCount }`, with fewer columns as the text grows. */
const Tiles = ({ tiles }) => (
  <View style={styles.grid}>
    {tiles.map(({ key, ...tile }) => (
      <Tile key={key ?? tile.label} {...tile} />
    ))}
    {FILLERS.map((key) => (
      <View key={key} style={styles.cell} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginBottom: -space.md },
  cell: { flexGrow: 1, flexBasis: withText(134), maxWidth: '100%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    marginBottom: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    borderRadius: radius,
    backgroundColor: colors.card,
  },
  label: { maxWidth: '100%' },
  count: { position: 'absolute', top: space.sm, right: space.sm },
});

export default Tiles;
