import { Children } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import fontFor from '../themes/fontFor';

const fontStyles = {};

const fontStyle = (fontFamily) => {
  fontStyles[fontFamily] ??= StyleSheet.create({ font: { fontFamily } }).font;
  return fontStyles[fontFamily];
};

/** All text. `variant` names one of the theme's types, and `color` one of its colours. */
const Text = ({ variant = 'body', color = 'ink', align, style, children, ...props }) => {
  const { language } = useT();
  const words = Children.toArray(children).filter((child) => typeof child === 'string');
  const font = fontStyle(fontFor(words.join(''), language));
  return (
    <NativeText
      allowFontScaling={variant !== 'fixed'}
      style={[styles.text, types[variant], colors[color], aligns[align], font, style]}
      {...props}
    >
      {children}
    </NativeText>
  );
};

// A browser turns styles made ahead into classes once, and would set any others on each element.
const types = StyleSheet.create(theme.type);
const colors = StyleSheet.create(
  Object.fromEntries(Object.entries(theme.colors).map(([name, color]) => [name, { color }])),
);
const aligns = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const styles = StyleSheet.create({
  // A browser would let a long word push out of its row, where a phone breaks it.
  text: { minWidth: 0 },
});

export default Text;
