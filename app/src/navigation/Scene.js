import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import Gate from '../redux/Gate';
import ScreenBoundary from './ScreenBoundary';

/**
 * What a navigator puts around each screen. In a browser a covered screen keeps its layout and its
 * scrolling, but takes no focus and costs no styling.
 */
const Scene = ({ children }) => {
  const isCovered = !useIsFocused();
  return (
    <View style={styles.scene} {...(isCovered && Platform.OS === 'web' && COVERED)}>
      <Gate isShut={isCovered}>
        <ScreenBoundary>{children}</ScreenBoundary>
      </Gate>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { contentVisibility: 'hidden' },
});

const COVERED = { inert: true, style: [styles.scene, styles.covered] };

export default Scene;
