import { View } from 'react-native';
import Notice from '../../components/Notice';
import GrowerRow from './GrowerRow';

const MOST_SHOWN = 3;

/** A warning, over the growers who may be the same person. */
const Lookalikes = ({ growers, message }) =>
  growers.length > 0 && (
    <View>
      <Notice tone='waiting' icon='account-multiple-outline' message={message} />
      {growers.slice(0, MOST_SHOWN).map((grower) => (
        <GrowerRow key={grower.id} flush grower={grower} detail={grower.phone} />
      ))}
    </View>
  );

export default Lookalikes;
