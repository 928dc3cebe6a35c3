import { StyleSheet, View } from 'react-native';
import theme from '../themes';
import styleFrom from '../themes/styleFrom';
import Icon from './Icon';
import Text from './Text';

const FIRST_LETTER = /\p{L}\p{M}*/u;

/** The first letters of the first and last words. One Sinhala or Tamil letter fills the circle. */
const initialsOf = (name) => {
  const letters = name.split(/[\s.]+/).flatMap((word) => word.match(FIRST_LETTER) ?? []);
  const isLatin = letters.every((letter) => /^[A-Za-z]$/.test(letter));
  const shown = isLatin && letters.length > 1 ? [letters[0], letters.at(-1)] : letters.slice(0, 1);
  return shown.join('').toUpperCase();
};

const circleOf = styleFrom((size) => ({ width: size, height: size, borderRadius: size }));
const lettersFor = styleFrom((size) => ({
  fontSize: size * 0.34,
  lineHeight: size * 0.6,
  fontWeight: 'bold',
}));

/** A person's initials in a circle, or an icon for a thing. */
const Avatar = ({ name = '', icon, size = theme.sizes.avatar }) => (
  <View aria-hidden style={[styles.circle, icon && styles.pale, circleOf(size)]}>
    {icon ? (
      <Icon name={icon} size={size / 2} />
    ) : (
      <Text variant='fixed' color='ground' style={lettersFor(size)}>
        {initialsOf(name)}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', backgroundColor: theme.colors.muted },
  pale: { backgroundColor: theme.colors.card },
});

export default Avatar;
