import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@tea-grower/domain/calendar';
import { monthSoFarKg, receiptNumber } from '@tea-grower/domain/receipt';
import { mayVoid } from '@tea-grower/domain/records/weighings';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Line from '../../components/Line';
import { useT } from '../../i18n';
import { useAccount, useRecord, useRecords } from '../../redux/hooks';
import theme from '../../themes';
import paramsOf from './paramsOf';
import ReceiptSharing from './ReceiptSharing';
import { wordFacts } from './wordReceipt';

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
  // The other of a pair may be in another grower's book.
  const { listed } = useRecords('weighings', params.day);
  const canVoid = !weighing.voided && mayVoid(account, weighing, new Date().toISOString());
  return (
    <>
      {Object.entries(LINKS)
        .filter(([field]) => weighing[field] && listed.some(({ id }) => id === weighing[field]))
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

/** The lower part of a receipt: who, when and where, and what can be done with it. */
const ReceiptDetails = ({ weighing: stored }) => {
  const t = useT();
  const center = useRecord('centers', stored.centerId);
  const monthKg = useMonthKg(stored);
  // The server adds these names, so an unsent weighing takes them from its centre.
  const weighing = {
    ...stored,
    centerName: stored.centerName ?? center?.name,
    factoryName: stored.factoryName ?? center?.factoryName,
  };
  return (
    <>
      <View style={styles.facts}>
        {wordFacts(weighing, monthKg, t).map((fact) => (
          <Line key={fact.label} {...fact} />
        ))}
      </View>
      <ReceiptSharing weighing={weighing} monthKg={monthKg} />
      <Remedies weighing={weighing} />
    </>
  );
};

const styles = StyleSheet.create({
  facts: { gap: theme.space.sm, marginBottom: theme.space.sm },
});

export default ReceiptDetails;
