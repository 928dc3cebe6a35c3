import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import Icon from '../Icon';
import Text from '../Text';

/** The inside of a field that opens a picker: what is chosen, and an icon. */
const ChosenValue = ({ text, icon = 'chevron-down' }) => {
  const t = useT();
  return (
    <View style={styles.value}>
      <Text color={text ? 'ink' : 'muted'} style={styles.text}>
        {text || t('shared.form.choose')}
      </Text>
      <Icon name={icon} color='muted' />
    </View>
  );
};

const styles = StyleSheet.create({
  value: {
    minHeight: theme.sizes.input - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    padding: theme.space.md,
  },
  text: { flex: 1 },
});

export default ChosenValue;
