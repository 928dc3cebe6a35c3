import { isGrower } from '@tea-grower/domain/roles';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useAccount } from '../../redux/hooks';
import theme from '../../themes';

const stateOf = ({ sync, voided, review }, isOwn, t) => {
  if (sync && sync.state !== 'waiting') return ['error', t(`shared.sync.${sync.state}`)];
  if (voided) return ['error', t('weighing.receipt.voided')];
  if (review) return ['waiting', t('weighing.review.pending')];
  if (sync) return ['waiting', t('weighing.receipt.waiting')];
  return ['good', t(isOwn ? 'weighing.receipt.verified' : 'weighing.receipt.sent')];
};

/** Whose leaf it was, and where the weighing stands. */
const ReceiptHead = ({ name, weighing }) => {
  const t = useT();
  const [tone, label] = stateOf(weighing, isGrower(useAccount()), t);
  const isVoid = tone === 'error';
  return (
    <View style={styles.head}>
      <Icon
        name={isVoid ? 'close-circle' : 'check-circle'}
        color={isVoid ? 'error' : 'good'}
        size={48}
      />
      <View style={styles.words} role='status'>
        <Text variant='title'>{name}</Text>
        <Badge tone={tone} label={label} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.md },
  words: { flexGrow: 1, flexBasis: theme.withText(180), maxWidth: '100%' },
});

export default ReceiptHead;
