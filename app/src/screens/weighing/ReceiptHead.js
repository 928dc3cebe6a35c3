import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import theme from '../../themes';

const stateOf = ({ sync, voided, review }, isOwn, t) => {
  if (sync && sync.state !== 'waiting')
    return ['alert-circle', 'error', t(`shared.sync.${sync.state}`)];
  if (voided) return ['close-circle', 'error', t('weighing.receipt.voided')];
  if (review) return ['clock-alert', 'waiting', t('weighing.review.pending')];
  if (sync) return ['clock-check', 'waiting', t('weighing.receipt.waiting')];
  return ['check-circle', 'good', t(isOwn ? 'weighing.receipt.verified' : 'weighing.receipt.sent')];
};

/** Whose leaf it was, and where the weighing stands. */
const ReceiptHead = ({ name, weighing }) => {
  const t = useT();
  const [icon, color, label] = stateOf(weighing, useAccount().role === 'grower', t);
  return (
    <View style={styles.head}>
      <Icon name={icon} color={color} size={48} />
      <View style={styles.words} role='status'>
        <Text variant='title'>{name}</Text>
        <Text color={color}>{label}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  words: { flex: 1 },
});

export default ReceiptHead;
