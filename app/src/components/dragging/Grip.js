import { StyleSheet, View } from 'react-native';
import theme from '../../themes';
import Icon from '../Icon';

const Grip = (props) => (
  <View collapsable={false} style={styles.grip} {...props}>
    <Icon name='drag-horizontal-variant' color='muted' />
  </View>
);

const styles = StyleSheet.create({
  grip: {
    width: theme.sizes.touch,
    height: theme.sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
    userSelect: 'none',
  },
});

export default Grip;
