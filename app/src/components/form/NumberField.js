import { StyleSheet } from 'react-native';
import theme from '../../themes';
import Text from '../Text';
import { useFormScope } from './FormScope';
import TextField from './TextField';

/** A number, kept as typed and read strictly on saving. `unit` is shown after it. */
const NumberField = ({ name, unit, ...props }) => {
  const { fields } = useFormScope();
  return (
    <TextField
      name={name}
      inputMode={fields[name]?.places === 0 ? 'numeric' : 'decimal'}
      autoComplete='off'
      trailing={
        unit && (
          <Text color='muted' style={styles.unit}>
            {unit}
          </Text>
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  unit: { paddingRight: theme.space.md },
});

export default NumberField;
