import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import theme from '../themes';

const HEIGHT = 18;
const PITCH = 14;

const stripe = (_, index) => `M${index * PITCH} 0h${PITCH / 2}l-${HEIGHT} ${HEIGHT}h-${PITCH / 2}z`;

/** The band's hatched lower edge. */
const Hatch = () => {
  const { width } = useWindowDimensions();
  const stripes = Array.from({ length: Math.ceil((width + HEIGHT) / PITCH) + 1 }, stripe);
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width='100%' height={HEIGHT}>
        <Path d={stripes.join('')} fill={theme.colors.band} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  edge: { height: HEIGHT, overflow: 'hidden' },
});

export default memo(Hatch);
