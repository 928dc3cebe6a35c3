import { useNavigation } from '@react-navigation/native';
import { standingOf } from '@tea-grower/domain/leafBook';
import { receiptNumber } from '@tea-grower/domain/receipt';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import { useRecord } from '../../redux/hooks';

const MARKS = {
  verified: { tone: 'good', icon: 'check-decagram' },
  unconfirmed: { tone: 'waiting' },
  own: { tone: 'info', icon: 'pencil-outline' },
  voided: { tone: 'error', icon: 'cancel' },
};

const VoidDetails = ({ entry: { weighingId, date, voidReason } }) => {
  const t = useT();
  const replacementId = useRecord('weighings', weighingId, date)?.replacedById;
  const replacement = useRecord('weighings', replacementId, date);
  return (
    <>
      <Text>{t('leafBook.reason', { reason: voidReason })}</Text>
      {replacementId && (
        <Text color='muted'>
          {replacement
            ? t('leafBook.replacedBy', {
                kg: t.kg(replacement.netKg),
                number: receiptNumber(replacementId),
              })
            : t('leafBook.replacedElsewhere')}
        </Text>
      )}
    </>
  );
};

/** One line of the book. An own entry opens for editing, and a weighed one opens its receipt. */
const EntryRow = ({ entry }) => {
  const t = useT();
  const navigation = useNavigation();
  const { id, date, weighingId, voided, note } = entry;
  const standing = standingOf(entry);
  return (
    <Row
      testID={`entry-${standing}`}
      title={`${t.shortDay(date)} · ${t('leafBook.grade', entry)}`}
      subtitle={note}
      figure={t.kg(entry.kg)}
      struck={voided}
      badge={<Badge label={t(`leafBook.standing.${standing}`)} {...MARKS[standing]} />}
      sync={entry.sync}
      onPress={() =>
        weighingId
          ? navigation.navigate('Receipt', { weighingId, day: date })
          : navigation.navigate('LeafEntry', { id })
      }
    >
      {voided && <VoidDetails entry={entry} />}
    </Row>
  );
};

export default EntryRow;
