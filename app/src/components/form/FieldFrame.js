import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import Text from '../Text';
import FieldMessage from './FieldMessage';

const { colors, radius, sizes, space } = theme;

/** A field's outline, with its label notched into it. The label is in the flow, so it can wrap. */
const FieldFrame = ({
  label,
  optional,
  error,
  hint,
  focused,
  readOnly,
  messageId,
  style,
  children,
}) => {
  const t = useT();
  return (
    <View style={style}>
      <View style={styles.notch}>
        <Text variant='small' color={error ? 'error' : 'muted'}>
          {optional ? t('shared.form.optional', { label }) : label}
        </Text>
      </View>
      <View
        style={[
          styles.box,
          readOnly && styles.readOnly,
          focused && styles.focused,
          error && styles.wrong,
        ]}
      >
        {children}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  notch: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '92%',
    marginLeft: space.sm,
    marginBottom: -10,
    paddingHorizontal: space.xs,
    borderRadius: radius,
    backgroundColor: colors.ground,
    pointerEvents: 'none',
  },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  readOnly: { borderColor: colors.line, backgroundColor: colors.card },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  wrong: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
});

export default FieldFrame;
