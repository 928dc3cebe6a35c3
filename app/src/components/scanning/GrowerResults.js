import { useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { useT } from '../../i18n';
import Empty from '../Empty';
import Row from '../Row';

const MOST_SHOWN = 12;

/** The growers who match what is in a GrowerSearchBox. */
const GrowerResults = ({ scanner: { query, growerIndex, choose } }) => {
  const t = useT();
  const found = useMemo(() => growerIndex.search(query, MOST_SHOWN), [growerIndex, query]);
  if (found.length === 0) return <Empty icon='account-search' hint={t('scanning.noMatch')} />;
  return (
    <View>
      {found.map((grower) => (
        <Row
          key={grower.id}
          flush
          avatar={grower.name}
          title={grower.name}
          subtitle={[
            grower.leafBookNo && t('scanning.book', { number: grower.leafBookNo }),
            grower.phone,
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => {
            Keyboard.dismiss();
            choose(grower);
          }}
        />
      ))}
    </View>
  );
};

export default GrowerResults;
