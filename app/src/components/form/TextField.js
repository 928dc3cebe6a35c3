import { useId, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import Input from '../Input';
import FieldFrame from './FieldFrame';
import { useFormScope } from './FormScope';
import useField from './useField';

/** A text field. Enter moves to the next one, or saves from the last. Other props go to the input. */
const TextField = ({
  name,
  label,
  optional,
  hint,
  trailing,
  multiline,
  readOnly,
  style,
  ref,
  ...props
}) => {
  const { focusAfter } = useFormScope();
  const { value, onChange, error, inputRef } = useField(name);
  const [focused, setFocused] = useState(false);
  const messageId = useId();
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <FieldFrame {...{ label, optional, hint, error, focused, readOnly, messageId, style }}>
      <Input
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        readOnly={readOnly}
        multiline={multiline}
        // Phones read submitBehavior, and react-native-web still reads blurOnSubmit.
        submitBehavior={multiline ? 'newline' : 'submit'}
        blurOnSubmit={false}
        onSubmitEditing={multiline ? undefined : () => focusAfter(name)}
        style={multiline && styles.multiline}
        {...props}
      />
      {trailing}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export default TextField;
