import { StyleSheet } from 'react-native';
import theme from '../themes';
import Text from './Text';
import Touchable from './Touchable';

const { colors, radius, space } = theme;

/** One choice among several. The chosen one is filled. */
const Chip = ({ label, chosen, role = 'radio', style, ...props }) => (
  <Touchable
    role={role}
    {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
    style={[styles.chip, chosen && styles.chosen, style]}
    {...props}
  >
    <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'ground' : 'ink'} align='center'>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
});

export default Chip;
