import { useWindowDimensions } from 'react-native';
import theme from '../themes';

/** Whether the window is wide enough for things to stand side by side. */
export default () => useWindowDimensions().width >= theme.sizes.desktop;
