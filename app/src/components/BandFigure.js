import { View } from 'react-native';
import Text from './Text';

/** The large figure on a home's band, such as today's kilograms. */
const BandFigure = ({ label, value, detail, testID }) => (
  <View testID={testID}>
    <Text>{label}</Text>
    <Text variant='display'>{value}</Text>
    {detail ? <Text>{detail}</Text> : null}
  </View>
);

export default BandFigure;
