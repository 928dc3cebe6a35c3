import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back when the network changes or the app comes to the front. Returns the way to stop. */
export default (onHint) => {
  // Left on, NetInfo would test the link by calling Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(() => onHint());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && onHint());
  return () => {
    stopNetInfo();
    appState.remove();
  };
};
