import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { bagName } from '@tea-grower/domain/records/bags';
import { newestFirst } from '@tea-grower/domain/weighingHabits';
import { weightSteps } from '@tea-grower/domain/weight';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Row from '../../components/Row';
import SummaryCard from '../../components/SummaryCard';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { compareNames } from '../../i18n/names';
import theme from '../../themes';
import paramsOf from '../weighing/paramsOf';

const signedKg = (t, kg) => `${['−', '', '+'][Math.sign(kg) + 1]}${t.kg(Math.abs(kg))}`;

const Arrival = ({ lorry: { field, gate, bagsAway } }) => {
  const t = useT();
  if (bagsAway > 0) {
    return (
      <Badge tone='waiting' label={t('bags.gate.bagsAway', { away: bagsAway, bags: field.bags })} />
    );
  }
  return gate.bags > field.bags ? (
    <Badge tone='waiting' label={t('bags.gate.bagsOver', { bags: gate.bags - field.bags })} />
  ) : (
    <Badge tone='good' label={t('bags.gate.allArrived', { bags: field.bags })} />
  );
};

/** One collector's day from domain/lorries.js: the field against the gate, and each check. */
const LorryCard = ({ lorry, bagsById, mayCheck }) => {
  const t = useT();
  const navigation = useNavigation();
  const { collectorId, name, field, gate, checks, differenceKg, bagsAway } = lorry;
  const unscanned = lorry.unscannedBagIds
    .map((id) => bagName(bagsById.get(id) ?? { id }))
    .sort(compareNames);
  return (
    <View style={styles.frame}>
      <SummaryCard
        testID='lorry'
        title={name}
        lines={[
          { label: t('bags.gate.field'), value: t.kg(field.kg) },
          { label: t('bags.gate.atGate'), value: checks.length > 0 ? t.kg(gate.kg) : '—' },
        ]}
        total={
          differenceKg !== null && {
            label: t(
              field.bags === gate.bags ? 'bags.gate.difference' : 'bags.gate.differenceSoFar',
            ),
            value: signedKg(t, differenceKg),
          }
        }
      >
        <Arrival lorry={lorry} />
        {checks.length > 0 && unscanned.length > 0 && (
          <Text variant='small'>{t('bags.gate.unscanned', { numbers: unscanned.join(', ') })}</Text>
        )}
        {[...checks].sort(newestFirst).map((check) => (
          <Row
            key={check.id}
            flush
            title={t('bags.gate.checkedAt', { time: t.time(check.at) })}
            subtitle={t.kg(weightSteps(check).leafKg)}
            sync={check.sync}
            onPress={() => navigation.navigate('Receipt', paramsOf(check))}
          />
        ))}
        {mayCheck && (bagsAway > 0 || lorry.stops.length === 0) && (
          <Button
            variant='outlined'
            label={t('bags.gate.checkThis')}
            onPress={() => navigation.navigate('LorryCheck', { collectorId })}
          />
        )}
      </SummaryCard>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: theme.space.xl, paddingBottom: theme.space.lg },
});

export default LorryCard;
