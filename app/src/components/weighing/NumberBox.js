import { StyleSheet, View } from 'react-native';
import theme from '../../themes';
import Input from '../Input';
import Text from '../Text';

const { colors, radius, space } = theme;

/** A labelled number that takes the Keypad's keys or a real keyboard's, and opens no other. */
const NumberBox = ({ label, isActive, isWrong, style, ...props }) => (
  <View style={[styles.field, style]}>
    <Text variant='small' color={isWrong ? 'error' : 'muted'} aria-hidden>
      {label}
    </Text>
    <View style={[styles.box, isActive && styles.active, isWrong && styles.wrong]}>
      <Input
        aria-label={label}
        aria-invalid={isWrong}
        inputMode='none'
        autoComplete='off'
        autoCorrect={false}
        blurOnSubmit={false}
        style={styles.input}
        {...props}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  field: { justifyContent: 'flex-end', gap: 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  active: { borderColor: colors.ink, boxShadow: `0 0 0 2px ${colors.ink}` },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorTint },
  input: { minHeight: theme.sizes.touch, paddingVertical: 0, paddingHorizontal: space.md },
});

export default NumberBox;
