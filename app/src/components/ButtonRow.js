import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../themes';

/** Buttons side by side, or one under another when their words need the room. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
