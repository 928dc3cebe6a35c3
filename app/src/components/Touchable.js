import { StyleSheet } from 'react-native';
import theme from '../themes';
import Pressable from './bare/Pressable';

/**
 * Anything that can be tapped: large enough for a thumb, with a role, and dimmed while pressed.
 * `isKey` is for a keypad, which never scrolls and must keep up with two thumbs. Its key that
 * `isFinal` takes no touch that another has followed.
 */
const Touchable = ({ role = 'button', label, style, ...props }) => (
  <Pressable role={role} aria-label={label} style={[styles.target, style]} {...props} />
);

const styles = StyleSheet.create({
  target: { minHeight: theme.sizes.touch, minWidth: theme.sizes.touch },
});

export default Touchable;
