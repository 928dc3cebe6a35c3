import { StyleSheet, View } from 'react-native';
import theme from '../../themes';
import Chips from '../Chips';
import Text from '../Text';
import FieldMessage from './FieldMessage';
import optionsOf from './optionsOf';
import useField from './useField';

/** A few choices, all in view. A field declared as a list takes several. */
const ChipsField = ({ name, label, labelOf, options, hint, readOnly, style }) => {
  const { value, onChange, type, error } = useField(name);
  const multiple = Boolean(type.item);
  return (
    <View style={style}>
      <Text variant='small' color={error ? 'error' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Chips
        label={label}
        options={options ?? optionsOf(type, labelOf)}
        value={multiple ? (value ?? []) : value}
        onChange={onChange}
        multiple={multiple}
        disabled={readOnly}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  label: { marginBottom: theme.space.xs },
});

export default ChipsField;
