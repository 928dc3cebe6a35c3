import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import fontFor from '../themes/fontFor';

/** All text. `variant` names one of the theme's types, and `color` one of its colours. */
const Text = ({ variant = 'body', color = 'ink', align, style, children, ...props }) => {
  const { language } = useT();
  const words = Children.toArray(children).filter((child) => typeof child === 'string');
  const look = {
    color: theme.colors[color],
    fontFamily: fontFor(words.join(''), language),
    textAlign: align,
    // A browser would let a long word push out of its row, where a phone breaks it.
    minWidth: 0,
  };
  return (
    <NativeText
      allowFontScaling={variant !== 'fixed'}
      style={[theme.type[variant], look, style]}
      {...props}
    >
      {children}
    </NativeText>
  );
};

export default Text;
