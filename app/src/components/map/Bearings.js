import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useT } from '../../i18n';
import { metresPerPoint, scaleOf } from '../../services/map/mercator';
import theme from '../../themes';
import Text from '../Text';
import TownNames from './TownNames';

const { colors, space } = theme;

const LEAST_SQUARE = 45;
const LARGEST_GRID_M = 2000;

/** The first of 1, 2, 5, 10, 20... that is at least this long. */
const roundLength = (least) => {
  const power = 10 ** Math.floor(Math.log10(least));
  return [1, 2, 5, 10].map((digit) => digit * power).find((length) => length >= least);
};

/** Grid lines along one side of the view. They are fixed to the ground, so they move with a drag. */
const linesAlong = (middle, length, square) => {
  const first = square - ((middle - length / 2) % square);
  return Array.from({ length: Math.ceil(length / square) }, (_, index) => first + index * square);
};

/** What tells size and place on a map with no streets: a metre grid, a scale bar and the towns. */
const Bearings = ({ view }) => {
  const t = useT();
  // Measured at a rounded latitude, or the grid would slide as the map is dragged north.
  const perPoint = metresPerPoint({ ...view, y: Number(view.y.toFixed(3)) });
  const metres = roundLength(LEAST_SQUARE * perPoint);
  const square = metres / perPoint;
  const grid = [
    ...linesAlong(view.x * scaleOf(view), view.width, square).map((x) => `M${x} 0V${view.height}`),
    ...linesAlong(view.y * scaleOf(view), view.height, square).map((y) => `M0 ${y}H${view.width}`),
  ];
  return (
    <View style={styles.layer}>
      {metres <= LARGEST_GRID_M && (
        <Svg width={view.width} height={view.height}>
          <Path d={grid.join('')} stroke={colors.good} strokeOpacity={0.15} />
        </Svg>
      )}
      <TownNames view={view} />
      <View style={styles.scale}>
        <Text variant='fixed'>
          {metres < 1000
            ? t('lands.map.metres', { value: metres })
            : t('lands.map.kilometres', { value: metres / 1000 })}
        </Text>
        <View testID='map-scale' style={[styles.bar, { width: square }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  scale: { position: 'absolute', left: space.sm, bottom: space.sm },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.ink },
});

export default Bearings;
