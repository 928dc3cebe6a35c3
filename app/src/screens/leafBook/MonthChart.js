import { StyleSheet, View } from 'react-native';
import { thisMonth } from '@tea-grower/domain/calendar';
import { monthlyTotals } from '@tea-grower/domain/leafBook';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useT } from '../../i18n';
import theme from '../../themes';
import { inWords, sideTotals, verifiedTotal } from './wording';

const MONTHS = 6;
const TALLEST = 64;
const SERIES = ['verified', 'own'];

/** The last months side by side, verified and own leaf in separate bars. Each month can be pressed. */
const MonthChart = ({ entries, onPress }) => {
  const t = useT();
  const months = monthlyTotals(entries, thisMonth(), MONTHS);
  const most = Math.max(...months.flatMap(({ verified, own }) => [verified, own]));
  if (most === 0) return null;
  const series = SERIES.filter((name) => months.some((totals) => totals[name] > 0));
  return (
    <View style={styles.chart}>
      <Text variant='strong'>{t('leafBook.chart')}</Text>
      <View style={styles.months}>
        {months.map(({ month, ...totals }) => (
          <Touchable
            key={month}
            label={`${t.month(month)}. ${inWords(t, [verifiedTotal(t, totals), ...sideTotals(t, totals)])}`}
            onPress={() => onPress(month)}
            style={styles.month}
          >
            <Text variant='fixed' align='center'>
              {totals.verified > 0 ? t.number(Math.round(totals.verified)) : ''}
            </Text>
            <View style={styles.bars}>
              {series
                .filter((name) => totals[name] > 0)
                .map((name) => (
                  <View
                    key={name}
                    style={[styles.bar, styles[name], { height: (totals[name] / most) * TALLEST }]}
                  />
                ))}
            </View>
            <Text variant='fixed' color='muted' align='center'>
              {t.shortMonth(month)}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.legend} aria-hidden>
        {series.map((name) => (
          <View key={name} style={styles.key}>
            <View style={[styles.swatch, styles[name]]} />
            <Text variant='small' color='muted' style={styles.keyLabel}>
              {t(`leafBook.totals.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  months: { flexDirection: 'row' },
  month: { flex: 1, minWidth: 0, justifyContent: 'flex-end' },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  bar: { width: 20, minHeight: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  verified: { backgroundColor: colors.ink },
  own: { backgroundColor: colors.band, borderWidth: 1, borderColor: colors.outline },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  keyLabel: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});

export default MonthChart;
