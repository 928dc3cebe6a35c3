import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@tea-grower/domain/calendar';
import { monthSoFarKg, receiptNumber } from '@tea-grower/domain/receipt';
import { mayVoid } from '@tea-grower/domain/records/weighings';
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Line from '../../components/Line';
import Notice from '../../components/Notice';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import theme from '../../themes';
import paramsOf from './paramsOf';
import ReceiptHead from './ReceiptHead';
import ReceiptSharing from './ReceiptSharing';
import wordReceipt from './wordReceipt';

const LINKS = { replacedById: 'replacedBy', replacesId: 'replaces' };

/** The month so far, or null while it is not known: a part of it must not pass for the whole. */
const useMonthKg = (weighing) => {
  const { records, loading } = useRecords('weighings', monthOf(weighing.at));
  return useMemo(
    () => (loading || weighing.check || weighing.voided ? null : monthSoFarKg(weighing, records)),
    [weighing, records, loading],
  );
};

const Remedies = ({ weighing }) => {
  const t = useT();
  const account = useAccount();
  const navigation = useNavigation();
  const params = paramsOf(weighing);
  const canVoid = !weighing.voided && mayVoid(account, weighing, new Date().toISOString());
  return (
    <>
      {Object.entries(LINKS)
        .filter(([field]) => weighing[field])
        .map(([field, words]) => (
          <Button
            key={field}
            variant='plain'
            label={t(`weighing.receipt.${words}`, { number: receiptNumber(weighing[field]) })}
            onPress={() => navigation.push('Receipt', { ...params, weighingId: weighing[field] })}
          />
        ))}
      {canVoid && !weighing.sync?.problem && (
        <Button
          variant='danger'
          label={t('weighing.void.open')}
          onPress={() => navigation.navigate('VoidWeighing', params)}
        />
      )}
    </>
  );
};

/** One weighing in full: each step from gross to net, then who, when and where. */
const Receipt = ({ weighing: stored }) => {
  const t = useT();
  const navigation = useNavigation();
  const center = useRecord('centers', stored.centerId);
  const monthKg = useMonthKg(stored);
  // The weights are drawn first, and what lies below the fold a moment later.
  const isWhole = useDeferredValue(true, false);
  // The server adds these names, so an unsent weighing takes them from its centre.
  const weighing = {
    ...stored,
    centerName: stored.centerName ?? center?.name,
    factoryName: stored.factoryName ?? center?.factoryName,
  };
  const { name, steps, net, facts } = wordReceipt(weighing, monthKg, t);
  const { sync, voided, voidReason, review } = weighing;
  return (
    <View style={styles.receipt} testID='receipt'>
      <ReceiptHead name={name} weighing={weighing} />
      {sync?.problem && (
        <Notice
          tone='error'
          message={t.problem(sync.problem)}
          action={{
            label: t('weighing.correct.open'),
            onPress: () => navigation.navigate('NeedsAttention'),
          }}
        />
      )}
      {voided && <Notice tone='error' title={t('weighing.void.reason')} message={voidReason} />}
      {review && <Notice tone='waiting' message={t(`weighing.review.reasons.${review}`)} />}
      <SummaryCard lines={steps} total={{ ...net, color: voided ? 'error' : undefined }} />
      <View style={styles.facts}>
        {facts.slice(0, isWhole ? undefined : 2).map((fact) => (
          <Line key={fact.label} {...fact} />
        ))}
      </View>
      {isWhole && (
        <>
          <ReceiptSharing weighing={weighing} monthKg={monthKg} />
          <Remedies weighing={weighing} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  receipt: { gap: theme.space.md },
  facts: { gap: theme.space.sm, marginBottom: theme.space.sm },
});

export default Receipt;
