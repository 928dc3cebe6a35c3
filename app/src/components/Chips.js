import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import Chip from './Chip';

const FEW = 4;

/**
 * A few `options` (`{ value, label }`) side by side, wrapping when they must. With `tabs` they switch
 * a screen's view; with `multiple`, `value` is an array.
 */
const Chips = ({ options, value, onChange, label, tabs, multiple, disabled }) => {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  const [groupRole, role] = (tabs && ['tablist', 'tab']) ||
    (multiple && ['group', 'checkbox']) || ['radiogroup', 'radio'];
  return (
    <View role={groupRole} aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          chosen={isChosen(option.value)}
          disabled={disabled}
          onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
          style={options.length > FEW ? styles.cell : styles.chip}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  chip: { flexGrow: 1 },
  // Many short options, such as weekdays, line up in columns.
  cell: { minWidth: theme.withText(64) },
});

export default Chips;
