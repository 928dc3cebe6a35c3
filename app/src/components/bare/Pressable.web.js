import { StyleSheet } from 'react-native';
import theme from '../../themes';
import domElement from './domElement';

/**
 * Presses as a finger leaves the button, in place of the click. That would come several events later,
 * and not at all if the other thumb were already down. An event that cannot be cancelled is left to it.
 */
const pressAtLift = (event, onPress) => {
  const [{ clientX, clientY }] = event.changedTouches;
  const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
  const isInside = clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
  if (!event.cancelable || !isInside) return;
  event.preventDefault();
  onPress();
};

/**
 * React Native's Pressable as the browser's own button, which knows taps, keys and focus already.
 * react-native-web's draws itself again at each hover and focus, and leaves Space to buttons alone.
 */
const Pressable = ({ style, onPress, isKey, accessibilityLanguage, ...props }) =>
  domElement('button', 'view', {
    ...props,
    type: 'button',
    onClick: onPress,
    onTouchEnd: isKey && ((event) => pressAtLift(event, onPress)),
    style: [styles.button, style],
  });

const styles = StyleSheet.create({
  // web/page.css dims a pressed button.
  button: { '--pressed': theme.pressed.opacity },
});

export default Pressable;
