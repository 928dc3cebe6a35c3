import { addDays, startOfDay, today } from '@tea-grower/domain/calendar';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** Today's date, which moves on at midnight and when a phone left on this screen wakes. */
export default () => {
  const [looks, lookAgain] = useReducer((count) => count + 1, 0);
  const day = today();
  useEffect(() => {
    const timer = setTimeout(lookAgain, Date.parse(startOfDay(addDays(day, 1))) - Date.now());
    const waking = AppState.addEventListener('change', lookAgain);
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [day, looks]);
  return day;
};
