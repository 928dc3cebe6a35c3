import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useChanges } from '../../redux/hooks';
import theme from '../../themes';

const { colors, radius, space } = theme;

/** One message. The account's own stand at the right, and a refused one can be sent again. */
const Bubble = ({ message: { id, threadId, text, at, sync }, isOwn }) => {
  const t = useT();
  const changes = useChanges();
  const sendAgain = () => changes.update('messages', id, { threadId, text });
  return (
    <View testID='message' style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
      <Text selectable>{text}</Text>
      <Text variant='small' color='muted'>
        {isOwn ? `${t('messages.you')} · ${t.dateTime(at)}` : t.dateTime(at)}
      </Text>
      {isOwn && <SyncMark sync={sync} />}
      {isOwn && sync?.state === 'refused' && (
        <Button variant='outlined' label={t('messages.sendAgain')} onPress={sendAgain} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    marginHorizontal: space.xl,
    marginVertical: space.xs,
    padding: space.md,
    borderRadius: radius,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.card, borderColor: colors.card },
  theirs: { alignSelf: 'flex-start', borderColor: colors.outline },
});

export default Bubble;
