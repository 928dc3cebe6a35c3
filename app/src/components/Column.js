import { StyleSheet, View } from 'react-native';
import theme from '../themes';

/** Keeps content to a readable width in the middle of a desktop window. */
const Column = ({ wide, style, ...props }) => (
  <View style={[styles.column, wide && styles.wide, style]} {...props} />
);

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: theme.sizes.column, alignSelf: 'center' },
  wide: { maxWidth: theme.sizes.wideColumn },
});

export default Column;
