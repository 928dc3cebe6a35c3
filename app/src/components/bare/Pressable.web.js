/* eslint-disable camelcase -- react-native-web's own name */
import { StyleSheet, unstable_createElement } from 'react-native-web';
import theme from '../../themes';

/**
 * React Native's Pressable as the browser's own button, which knows taps, keys and focus already.
 * react-native-web's draws itself again at each hover and focus, and leaves Space to buttons alone.
 */
const Pressable = ({ style, onPress, disabled, accessibilityLanguage, ...props }) =>
  unstable_createElement('button', {
    ...props,
    'aria-disabled': disabled,
    onClick: onPress,
    style: [styles.view, !disabled && styles.enabled, style],
  });

const styles = StyleSheet.create({
  view: {
    position: 'relative',
    zIndex: 0,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    flexShrink: 0,
    boxSizing: 'border-box',
    margin: 0,
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: 'transparent',
  },
  // web/page.css dims a pressed button.
  enabled: { cursor: 'pointer', touchAction: 'manipulation', '--pressed': theme.pressed.opacity },
});

export default Pressable;
