import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet } from 'react-native';
import theme from '../themes';
import styleFrom from '../themes/styleFrom';
import BareText from './bare/Text';
import { colored } from './Text';

// The browser tour fails on this mark.
const UNKNOWN = 0xfffd;

const sized = styleFrom((fontSize) => ({ fontSize }));

/**
 * A Material Design icon. It is decoration: the control around it carries the label. A browser has
 * only the icons whose names are written whole in the app's code.
 */
const Icon = ({ name, color = 'ink', size = theme.sizes.icon, style }) => (
  <BareText
    aria-hidden
    allowFontScaling={false}
    style={[styles.icon, sized(size), colored(color), style]}
  >
    {String.fromCodePoint(GLYPHS[name] ?? UNKNOWN)}
  </BareText>
);

const styles = StyleSheet.create({
  icon: {
    flexShrink: 0,
    fontFamily: 'MaterialDesignIcons',
    fontWeight: 'normal',
    userSelect: 'none',
  },
});

export default Icon;
