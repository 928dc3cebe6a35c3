import { StyleSheet, View } from 'react-native';
import theme from '../../themes';
import Text from '../Text';

const { colors } = theme;

const SIZES = { labelled: 30, user: 18, dot: 12 };

export const pinSizeOf = ({ label, isUser }) =>
  (isUser && SIZES.user) || (label === undefined ? SIZES.dot : SIZES.labelled);

/** A mark on the map: a disc with a label, a dot without one, or the user's position. */
const Pin = ({ label, isUser, style }) => {
  const size = pinSizeOf({ label, isUser });
  return (
    <View
      testID={isUser ? 'map-user' : 'map-pin'}
      style={[styles.pin, isUser && styles.user, { width: size, height: size }, style]}
    >
      {label !== undefined && (
        <Text variant='fixed' color='ground'>
          {String(label)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.labelled,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.ink,
  },
  user: { borderWidth: 3, backgroundColor: colors.mapUser, ...theme.shadow },
});

export default Pin;
