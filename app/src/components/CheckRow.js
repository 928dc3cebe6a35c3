import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
};

/** A line to tick. `role` is checkbox, radio or switch; `onChange` gets the opposite of `checked`. */
const CheckRow = ({ label, detail, checked, onChange, role = 'checkbox', ...props }) => (
  <Touchable
    role={role}
    aria-checked={Boolean(checked)}
    onPress={() => onChange(!checked)}
    style={styles.row}
    {...props}
  >
    <View style={styles.words}>
      <Text variant={checked ? 'strong' : 'body'}>{label}</Text>
      {detail ? (
        <Text variant='small' color='muted'>
          {detail}
        </Text>
      ) : null}
    </View>
    <Icon
      name={ICONS[role][checked ? 1 : 0]}
      color={checked ? 'ink' : 'muted'}
      size={role === 'switch' ? 44 : 26}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  words: { flex: 1 },
});

export default CheckRow;
