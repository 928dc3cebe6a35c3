import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Shell from './src/navigation/Shell';
import DataProvider from './src/redux/DataProvider';

const App = () => (
  <GestureHandlerRootView style={styles.app}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DataProvider>
        <Shell />
      </DataProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  app: { flex: 1 },
});

export default App;
