import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import ScreenBoundary from './ScreenBoundary';

/**
 * What a navigator puts around each screen. In a browser a covered screen keeps its layout and its
 * scrolling, but takes no focus and costs no styling.
 */
const Scene = ({ children }) => {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.scene, isCovered && styles.covered]}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { contentVisibility: 'hidden' },
});

export default Scene;
