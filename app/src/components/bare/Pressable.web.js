import { StyleSheet } from 'react-native';
import theme from '../../themes';
import domElement from './domElement';
import keyTouches from './keyTouches';

/**
 * React Native's Pressable as the browser's own button, which knows taps, keys and focus already.
 * react-native-web's draws itself again at each hover and focus, and leaves Space to buttons alone.
 */
const Pressable = ({ style, onPress, isKey, isFinal, accessibilityLanguage, ...props }) =>
  domElement('button', 'view', {
    ...props,
    type: 'button',
    onClick: onPress,
    ...(isKey && keyTouches(onPress, isFinal)),
    style: [styles.button, style],
  });

const styles = StyleSheet.create({
  // web/page.css dims a pressed button.
  button: { '--pressed': theme.pressed.opacity },
});

export default Pressable;
