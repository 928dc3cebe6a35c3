import { Vibration } from 'react-native';

/** Vibrates to a pattern of milliseconds: wait, buzz, wait, buzz. */
export default (pattern) => Vibration.vibrate(pattern);
