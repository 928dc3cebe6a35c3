import { StyleSheet, View } from 'react-native';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';
import usePress from './usePress';

/** An icon to tap. `label` is what a screen reader says; `count` adds a badge. */
const IconButton = ({
  icon,
  label,
  onPress,
  color,
  size = 26,
  count,
  disabled,
  style,
  ...props
}) => {
  const [press] = usePress(onPress);
  const button = (
    <Touchable
      label={label}
      onPress={() => press()}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
  if (count === undefined) return button;
  // The badge lies outside the button, whose label would otherwise hide it from a screen reader.
  return (
    <View>
      {button}
      <CountBadge count={count} style={styles.count} />
    </View>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  count: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});

export default IconButton;
