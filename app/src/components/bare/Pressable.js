import { Pressable as NativePressable } from 'react-native';
import theme from '../../themes';

const Pressable = ({ style, isKey, isFinal, ...props }) => (
  <NativePressable style={({ pressed }) => [style, pressed && theme.pressed]} {...props} />
);

export default Pressable;
