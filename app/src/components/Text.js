import { useT } from '../i18n';
import theme from '../themes';
import fontFor from '../themes/fontFor';
import styleFrom from '../themes/styleFrom';
import BareText from './bare/Text';

const typed = styleFrom((variant) => ({ ...theme.type[variant] }));
const inFont = styleFrom((fontFamily) => ({ fontFamily }));
const aligned = styleFrom((textAlign) => ({ textAlign }));
export const colored = styleFrom((name) => ({ color: theme.colors[name] }));

/** All text. `variant` names one of the theme's types, and `color` one of its colours. */
const Text = ({ variant = 'body', color = 'ink', align, style, children, ...props }) => {
  const font = inFont(fontFor(children, useT().language));
  return (
    <BareText
      allowFontScaling={variant !== 'fixed'}
      style={[typed(variant), colored(color), align && aligned(align), font, style]}
      {...props}
    >
      {children}
    </BareText>
  );
};

export default Text;
