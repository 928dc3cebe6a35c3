import { StyleSheet, View } from 'react-native';
import { thisMonth } from '@tea-grower/domain/calendar';
import { monthlyTotals } from '@tea-grower/domain/leafBook';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import theme from '../../themes';
import MonthColumn, { FILLS } from './MonthColumn';

const MONTHS = 6;

/** The last months side by side, verified and own leaf in separate bars. Each month can be pressed. */
const MonthChart = ({ entries, onPress }) => {
  const t = useT();
  const months = monthlyTotals(entries, thisMonth(), MONTHS);
  const most = Math.max(...months.flatMap(({ verified, own }) => [verified, own]));
  if (most === 0) return null;
  const series = Object.keys(FILLS).filter((name) => months.some((totals) => totals[name] > 0));
  return (
    <View style={styles.chart}>
      <Text variant='strong'>{t('leafBook.chart')}</Text>
      <View style={styles.months}>
        {months.map((totals) => (
          <MonthColumn
            key={totals.month}
            totals={totals}
            most={most}
            onPress={() => onPress(totals.month)}
          />
        ))}
      </View>
      <View style={styles.legend} aria-hidden>
        {series.map((name) => (
          <View key={name} style={styles.key}>
            <View style={[styles.swatch, FILLS[name]]} />
            <Text variant='small' color='muted' style={styles.keyLabel}>
              {t(`leafBook.totals.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  // Six touch targets need a little of the margins on the narrowest phones.
  months: { flexDirection: 'row', marginHorizontal: -space.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  keyLabel: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 2 },
});

export default MonthChart;
