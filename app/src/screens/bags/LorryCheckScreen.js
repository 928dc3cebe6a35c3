import { CARRIER_ROLES } from '@tea-grower/domain/roles';
import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import toast from '../../components/toast';
import MeasureScreen from '../../components/weighing/MeasureScreen';
import { useT } from '../../i18n';
import { sortByName } from '../../i18n/names';
import { useRecords } from '../../redux/hooks';
import CancelButton from '../weighing/CancelButton';
import LinkedBags from '../weighing/LinkedBags';
import useLorryCheck from './useLorryCheck';

const SEARCH = { textsOf: (user) => user.name };

const Check = ({ collector, navigation }) => {
  const t = useT();
  const { typed, isBegun, problem, change, isSure, save, clear } = useLorryCheck(
    collector,
    (day) => {
      toast(t('common.saved'));
      navigation.popTo('FactoryGate', { day });
    },
  );
  const cancel = () => {
    clear();
    navigation.goBack();
  };
  return (
    <MeasureScreen
      title={collector.name}
      subtitle={t('weighing.receipt.check')}
      graded={false}
      actions={<CancelButton isBegun={isBegun} onCancel={cancel} />}
      notice={problem && <Notice tone='error' message={t.problem(problem)} />}
      beside={
        <>
          <LinkedBags typed={typed} onChange={change} />
          <Text variant='small' color='muted' style={styles.hint}>
            {t('bags.check.hint')}
          </Text>
        </>
      }
      typed={typed}
      onChange={change}
      isSure={isSure}
      onSave={save}
    />
  );
};

/** Asks whose lorry it is, then takes the weight of its bags. */
const LorryCheckScreen = ({ navigation, route }) => {
  const t = useT();
  const { records: users, loading } = useRecords('users');
  const collector = users.find(({ id }) => id === route.params?.collectorId);
  if (collector) return <Check key={collector.id} collector={collector} navigation={navigation} />;
  return (
    <RecordList
      title={t('bags.check.whose')}
      search={SEARCH}
      records={sortByName(
        users.filter(({ role, status }) => CARRIER_ROLES.includes(role) && status !== 'pending'),
      )}
      loading={loading}
      emptyIcon='truck-outline'
      emptyHint={t('bags.check.nobody')}
      renderRow={({ id, name, role }) => (
        <Row
          avatar={name}
          title={name}
          subtitle={t.role(role)}
          onPress={() => navigation.setParams({ collectorId: id })}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({ hint: { flex: 1, alignSelf: 'center' } });

export default LorryCheckScreen;
