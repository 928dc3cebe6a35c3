import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice';
import { useIsShown } from '../../components/Steps';
import SummaryCard from '../../components/SummaryCard';
import { useT } from '../../i18n';
import theme from '../../themes';
import ReceiptDetails from './ReceiptDetails';
import ReceiptHead from './ReceiptHead';
import { wordWeights } from './wordReceipt';

/** One weighing in full: each step from gross to net, then the details. */
const Receipt = ({ weighing }) => {
  const t = useT();
  const navigation = useNavigation();
  // The weights are drawn first, and the details a moment later.
  const isWhole = useDeferredValue(useIsShown(), false);
  const { name, steps, net } = wordWeights(weighing, t);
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
      {isWhole && <ReceiptDetails weighing={weighing} />}
    </View>
  );
};

const styles = StyleSheet.create({
  receipt: { gap: theme.space.md },
});

export default memo(Receipt);
