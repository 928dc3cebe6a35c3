import { Platform, Vibration } from 'react-native';

// An iPhone's buzz always lasts 400 ms, and its pattern holds only the times between their starts.
const IPHONE_STEP_MS = 600;

const forIphone = (pattern) =>
  Array.from({ length: pattern.length / 2 }, (_, index) => (index === 0 ? 0 : IPHONE_STEP_MS));

/** Vibrates to a pattern of milliseconds: wait, buzz, wait, buzz. */
export default (pattern) => Vibration.vibrate(Platform.OS === 'ios' ? forIphone(pattern) : pattern);
