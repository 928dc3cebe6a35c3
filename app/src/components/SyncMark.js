import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import Badge from './Badge';
import Text from './Text';

/** A record's `sync` state: waiting to be sent, or refused and why. Nothing shows once it is sent. */
const SyncMark = ({ sync }) => {
  const t = useT();
  if (!sync) return null;
  const tone = sync.state === 'waiting' ? 'waiting' : 'error';
  return (
    <View style={styles.mark}>
      <Badge tone={tone} label={t(`shared.sync.${sync.state}`)} />
      {sync.problem && (
        <Text variant='small' color='error'>
          {t.problem(sync.problem)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { maxWidth: '100%', gap: theme.space.xs },
});

export default SyncMark;
