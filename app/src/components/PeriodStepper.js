import { addDays, addMonths, today } from '@tea-grower/domain/calendar';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import theme from '../themes';
import IconButton from './IconButton';
import Text from './Text';

const UNITS = {
  4: { name: 'year', add: (year, count) => String(Number(year) + count) },
  7: { name: 'month', add: addMonths },
  10: { name: 'day', add: addDays },
};

/** Steps through years ('2027'), months ('2027-01') or days, up to now unless `future` is set. */
const PeriodStepper = ({ value, onChange, future }) => {
  const t = useT();
  const { name, add } = UNITS[value.length];
  return (
    <View style={styles.stepper}>
      <IconButton
        icon='chevron-left'
        label={t(`shared.previous.${name}`)}
        onPress={() => onChange(add(value, -1))}
      />
      <Text variant='strong' align='center' aria-live='polite' style={styles.period}>
        {name === 'year' ? value : t[name](value)}
      </Text>
      <IconButton
        icon='chevron-right'
        label={t(`shared.next.${name}`)}
        disabled={!future && value >= today().slice(0, value.length)}
        onPress={() => onChange(add(value, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radius,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.ground,
  },
  period: { flex: 1 },
});

export default PeriodStepper;
