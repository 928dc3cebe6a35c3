import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/components/dragging';
import Shell from './src/navigation/Shell';
import DataProvider from './src/redux/DataProvider';

const App = () => (
  <GestureRoot style={styles.app}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DataProvider>
        <Shell />
      </DataProvider>
    </SafeAreaProvider>
  </GestureRoot>
);

const styles = StyleSheet.create({
  app: { flex: 1 },
});

export default App;
