import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useT } from '../../i18n';
import theme from '../../themes';
import { inWords, sideTotals, verifiedTotal } from './wording';

const { colors } = theme;

const TALLEST = 64;

export const FILLS = {
  verified: { backgroundColor: colors.ink },
  own: { backgroundColor: colors.band, borderWidth: 1, borderColor: colors.outline },
};

/** One month of the chart. `most` is the kilograms of the tallest bar. */
const MonthColumn = ({ totals, most, onPress }) => {
  const t = useT();
  const name = t.shortMonth(totals.month);
  const figure = totals.verified > 0 ? t.number(Math.round(totals.verified)) : '';
  const details = inWords(t, [verifiedTotal(t, totals), ...sideTotals(t, totals)]);
  const barOf = (series) =>
    totals[series] > 0 && (
      <View style={[styles.bar, FILLS[series], { height: (totals[series] / most) * TALLEST }]} />
    );
  return (
    <Touchable label={`${figure} ${name}. ${details}`} onPress={onPress} style={styles.column}>
      <View style={styles.bars}>
        <View style={styles.labelled}>
          <Text variant='fixed'>{figure}</Text>
          {barOf('verified')}
        </View>
        {barOf('own')}
      </View>
      <Text variant='fixed' color='muted' align='center'>
        {name}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end' },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  labelled: { alignItems: 'center' },
  bar: { width: 18, minHeight: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});

export default MonthColumn;
