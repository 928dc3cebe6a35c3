import { StyleSheet } from 'react-native';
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
  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} color={color} size={size} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  count: { position: 'absolute', top: 0, right: 0 },
});

export default IconButton;
