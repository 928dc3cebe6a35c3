import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import theme from '../themes';

/** A Material Design icon. It is decoration: the control around it carries the label. */
const Icon = ({ name, color = 'ink', size = theme.sizes.icon, style }) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={theme.colors[color]}
    style={style}
    aria-hidden
  />
);

export default Icon;
