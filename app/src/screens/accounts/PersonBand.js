import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Text from '../../components/Text';
import theme from '../../themes';

/** Someone's initials, name and a line about them, for the blue band of their screen. */
const PersonBand = ({ name, detail }) => (
  <View style={styles.person}>
    <Avatar name={name} />
    <View style={styles.words}>
      <Text variant='title'>{name}</Text>
      <Text>{detail}</Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  words: { flex: 1 },
});

export default PersonBand;
