import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import confirm from '../../components/confirm';
import { useDeclared } from '../../components/declared';
import Row from '../../components/Row';
import { useT } from '../../i18n';
import { useChanges, useQueue, useRecord } from '../../redux/hooks';
import { discardedWith, isRefused } from '../../sync/queue/entries';
import theme from '../../themes';
import discardQuestion from './discardQuestion';

const FORM_OPS = ['create', 'update'];

const figureOf = ({ netKg, kg = netKg, amountLkr }, t) => {
  if (kg) return t.kg(kg);
  return amountLkr ? t.rupees(amountLkr) : undefined;
};

/** One change that did not go through: what it was, why, and the ways out. */
const AttentionRow = ({ entry }) => {
  const t = useT();
  const navigation = useNavigation();
  const changes = useChanges();
  const queue = useQueue();
  const { corrects, screens } = useDeclared();
  const { kind, op, id, key, madeAt, problem } = entry;
  const record = useRecord(kind, id) ?? entry.record ?? { ...entry.fields, id };

  const isEditable = isRefused(entry) && FORM_OPS.includes(op);
  const [screen, params] = (isEditable && corrects[kind]?.(record)) || [];
  const kindName = t(`sync.kinds.${kind}`);
  const name = record.name ?? record.growerName;
  const deed = t(`sync.ops.${[...FORM_OPS, 'delete', 'void'].includes(op) ? op : 'update'}`);

  const discard = async () => {
    const question = discardQuestion(discardedWith(entry, queue), Boolean(screens[screen]), t);
    if (await confirm(question)) await changes.discard(key);
  };

  return (
    <Row
      title={name ?? kindName}
      subtitle={`${name ? `${kindName} · ` : ''}${deed}\n${t.dateTime(madeAt)}`}
      figure={figureOf(record, t)}
      sync={{ state: isRefused(entry) ? 'refused' : 'held', problem }}
    >
      <View style={styles.buttons}>
        {screens[screen] && (
          <Button
            label={t('sync.attention.correct')}
            onPress={() => navigation.navigate(screen, params)}
            style={styles.whole}
          />
        )}
        <Button
          variant='outlined'
          label={t('sync.attention.retry')}
          onPress={() => changes.retry(key)}
          style={styles.half}
        />
        <Button
          variant='danger'
          label={t('sync.attention.discard')}
          onPress={discard}
          style={styles.half}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.space.sm,
    marginTop: theme.space.sm,
  },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexShrink: 1 },
});

export default AttentionRow;
