import { StyleSheet, TextInput } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import fontFor from '../themes/fontFor';
import { useIsShown } from './Steps';

/** A bare text input in the app's font. The frame around it shows the focus. */
const Input = ({ value, variant = 'body', autoFocus, style, ...props }) => {
  const { language } = useT();
  const { fontSize, fontWeight } = theme.type[variant];
  const takesFocus = useIsShown() && Boolean(autoFocus);
  return (
    <TextInput
      // `autoFocus` is read only at mounting, and Android ignores a `focus()` sent as a view is shown.
      key={takesFocus}
      autoFocus={takesFocus}
      value={value}
      placeholderTextColor={theme.colors.muted}
      style={[styles.input, { fontSize, fontWeight, fontFamily: fontFor(value, language) }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.input - 2,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.md,
    color: theme.colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default Input;
