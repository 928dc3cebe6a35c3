import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import theme from '../../themes';
import Icon from '../Icon';

const RADII = [50, 40, 30];

/** An icon in rings, which marks where a screen is waiting for a card. */
const Ripples = ({ icon, size }) => (
  <View style={[styles.frame, { width: size, height: size }]}>
    <Svg aria-hidden viewBox='0 0 100 100' width={size} height={size} style={styles.rings}>
      {RADII.map((radius) => (
        <Circle key={radius} cx={50} cy={50} r={radius} fill={theme.colors.band} opacity={0.35} />
      ))}
    </Svg>
    <Icon name={icon} size={size * 0.38} />
  </View>
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  rings: { position: 'absolute' },
});

export default memo(Ripples);
