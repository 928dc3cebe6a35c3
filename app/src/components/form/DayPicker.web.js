import { addDays, addMonths, daysBetween, monthOfDay, today } from '@tea-grower/domain/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import theme from '../../themes';
import PeriodStepper from '../PeriodStepper';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';

const { colors, radius, space } = theme;

const COLUMN_WIDTH = `${100 / 7}%`;

const daysOf = (month) => {
  const length = daysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  return Array.from({ length }, (_, index) => addDays(`${month}-01`, index));
};

/** A month's calendar, as a browser's own date input ignores the app's language. Mount it to open it. */
const DayPicker = ({ title, day: chosen, earliest, latest, onPick, onClose }) => {
  const t = useT();
  const [month, setMonth] = useState(monthOfDay(chosen));
  const blanks = new Date(`${month}-01`).getUTCDay();
  return (
    <Sheet title={title} onClose={onClose}>
      <PeriodStepper value={month} onChange={setMonth} future={!latest} />
      <View style={styles.grid}>
        {t.shortWeekdays.map((weekday) => (
          <Text key={weekday} variant='fixed' color='muted' align='center' style={styles.weekday}>
            {weekday}
          </Text>
        ))}
        <View style={{ width: `${(blanks * 100) / 7}%` }} />
        {daysOf(month).map((day) => {
          const disabled = day < earliest || day > latest;
          return (
            <Touchable
              key={day}
              label={t.day(day)}
              testID={`day-${day}`}
              disabled={disabled}
              onPress={() => onPick(day)}
              style={[
                styles.day,
                day === today() && styles.today,
                day === chosen && styles.chosen,
                disabled && styles.disabled,
              ]}
            >
              <Text color={day === chosen ? 'ground' : 'ink'}>{Number(day.slice(-2))}</Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Six weeks high in every month, so that the arrows stay under the finger.
  grid: {
    minHeight: theme.sizes.touch * 6 + 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    marginHorizontal: -space.xl,
  },
  weekday: { width: COLUMN_WIDTH },
  day: {
    width: COLUMN_WIDTH,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
  },
  today: { backgroundColor: colors.card },
  chosen: { backgroundColor: colors.ink },
  disabled: { opacity: 0.3 },
});

export default DayPicker;
