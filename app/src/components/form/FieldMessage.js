import { StyleSheet, View } from 'react-native';
import theme from '../../themes';
import Icon from '../Icon';
import Text from '../Text';

/** The line under a field: its error, or else its hint. */
const FieldMessage = ({ error, hint, id }) => {
  if (!error && !hint) return null;
  return (
    <View id={id} role={error ? 'alert' : undefined} style={styles.message}>
      {error ? <Icon name='alert-circle' color='error' size={20} style={styles.icon} /> : null}
      <Text
        variant={error ? 'body' : 'small'}
        color={error ? 'error' : 'muted'}
        style={styles.text}
      >
        {error || hint}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: theme.space.xs, marginTop: theme.space.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});

export default FieldMessage;
