import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Text } from 'react-native-svg';
import { useT } from '../../i18n';
import { placeOf, screenPointOf } from '../../services/map/mercator';
import towns from '../../services/map/towns';
import theme from '../../themes';

const ROOM = { width: 90, height: 28 };

// Further out, only the towns whose names are translated are shown.
const SMALL_TOWN_ZOOM = 10;

/** The towns in a view, leaving out any that would crowd an earlier one. */
const townsIn = (view) => {
  const shown = [];
  for (const town of towns) {
    const { x, y } = screenPointOf(view, placeOf(town));
    const isWanted = town.isDistrict || view.zoom >= SMALL_TOWN_ZOOM;
    const isInView =
      Math.abs(x - view.width / 2) < (view.width - ROOM.width) / 2 &&
      y > ROOM.height &&
      y < view.height - ROOM.height;
    const crowds = (other) =>
      Math.abs(other.x - x) < ROOM.width && Math.abs(other.y - y) < ROOM.height;
    if (isWanted && isInView && !shown.some(crowds)) shown.push({ ...town, x, y });
  }
  return shown;
};

const TownNames = ({ view }) => {
  const t = useT();
  return (
    <Svg width={view.width} height={view.height} style={styles.layer}>
      {townsIn(view).map(({ name, isDistrict, x, y }) => (
        <G key={name} fill={theme.colors.muted}>
          <Circle cx={x} cy={y} r={3} />
          <Text
            x={x}
            y={y - 7}
            textAnchor='middle'
            fontSize={theme.type.fixed.fontSize}
            fontFamily={theme.fonts[isDistrict ? t.language : 'en']}
          >
            {isDistrict ? t.district(name) : name}
          </Text>
        </G>
      ))}
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});

export default TownNames;
