import indexGrowers from '@tea-grower/domain/growerIndex';
import { isOffice } from '@tea-grower/domain/roles';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Filters from '../../components/Filters';
import List from '../../components/List';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import GrowerRow from './GrowerRow';
import RegistryMenu from './RegistryMenu';
import { useUnansweredCount } from './useJoinRequests';
import useRegistry from './useRegistry';

const GrowersScreen = ({ navigation }) => {
  const t = useT();
  const mayEdit = isOffice(useAccount());
  const { listed, loading, centerOptions, centerNameOf } = useRegistry();
  const asking = useUnansweredCount();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState({});
  const hasSeveralCenters = centerOptions.length > 1;
  const centerId = hasSeveralCenters ? chosen.centerId : undefined;
  const found = useMemo(() => {
    const matches = indexGrowers(listed).search(query);
    return centerId ? matches.filter((grower) => grower.centerId === centerId) : matches;
  }, [listed, query, centerId]);

  const noneHint = t(mayEdit ? 'registry.addFirst' : 'registry.none');
  const add = () => navigation.navigate('GrowerForm', { centerId });
  return (
    <Screen
      scroll={false}
      title={t('home.tabs.Growers')}
      actions={mayEdit && <RegistryMenu centerId={centerId} />}
      toolbar={
        <View style={styles.tools}>
          <SearchBox
            label={t('scanning.search')}
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
          {hasSeveralCenters && (
            <Filters
              filters={[{ name: 'centerId', label: t('centers.one'), options: centerOptions }]}
              chosen={chosen}
              onChange={setChosen}
            />
          )}
        </View>
      }
    >
      <List
        records={found}
        query={query}
        loading={loading}
        header={
          asking > 0 &&
          query === '' && (
            <Button
              variant='outlined'
              icon='account-plus-outline'
              label={t('registry.requests.count', { count: asking })}
              onPress={() => navigation.navigate('JoinRequests')}
            />
          )
        }
        emptyIcon='account-search'
        emptyHint={listed.length > 0 ? t('scanning.noMatch') : noneHint}
        add={mayEdit && { label: t('registry.add'), onPress: add }}
        renderRow={(grower) => (
          <GrowerRow
            grower={grower}
            detail={hasSeveralCenters ? centerNameOf(grower) : grower.phone}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1 },
});

export default GrowersScreen;
