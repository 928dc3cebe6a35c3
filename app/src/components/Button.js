import { ActivityIndicator, StyleSheet } from 'react-native';
import theme from '../themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import usePress from './usePress';

const { colors, radius, sizes, space } = theme;

const LABEL_COLORS = { filled: 'ground', outlined: 'ink', danger: 'error', plain: 'ink' };

/** `variant` is filled (a screen's one main action), outlined, danger or plain (a link). */
const Button = ({ label, onPress, variant = 'filled', icon, busy, disabled, style, ...props }) => {
  const [press, running] = usePress(onPress);
  const isBusy = Boolean(busy || running);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={isBusy ? undefined : () => press()}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text
        variant={variant === 'plain' ? 'body' : 'strong'}
        color={color}
        align='center'
        style={[styles.label, variant === 'plain' && styles.link]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.action, borderColor: colors.action },
  outlined: { backgroundColor: colors.ground, borderColor: colors.ink },
  danger: { backgroundColor: colors.ground, borderColor: colors.error },
  plain: { minHeight: sizes.touch, paddingHorizontal: space.sm, borderColor: colors.clear },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});

export default Button;
