import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { TabContext, useDeclared } from '../components/declared';
import useIsDesktop from '../components/useIsDesktop';
import { useAccount } from '../redux/hooks';
import detachesCovered from './detachesCovered';
import ScreenBoundary from './ScreenBoundary';
import TabBar from './TabBar';
import TABS from './tabs';

const { Navigator, Screen } = createBottomTabNavigator();

const Tab = ({ children }) => {
  // In a browser a tab that is behind another would still take the keyboard's focus.
  const isBehind = !useIsFocused() && Platform.OS === 'web';
  return (
    <TabContext.Provider value>
      <View style={[styles.tab, isBehind && styles.behind]}>
        <ScreenBoundary>{children}</ScreenBoundary>
      </View>
    </TabContext.Provider>
  );
};

const asTab = ({ children }) => <Tab>{children}</Tab>;

const drawBar = (props) => <TabBar {...props} />;

const RoleTabs = () => {
  const { role } = useAccount();
  const { screens } = useDeclared();
  const options = { headerShown: false, tabBarPosition: useIsDesktop() ? 'left' : 'bottom' };
  return (
    <Navigator
      detachInactiveScreens={detachesCovered}
      screenOptions={options}
      screenLayout={asTab}
      tabBar={drawBar}
    >
      {TABS[role]
        .filter((name) => screens[name])
        .map((name) => (
          <Screen key={name} name={name} component={screens[name].component} />
        ))}
    </Navigator>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1 },
  behind: { visibility: 'hidden' },
});

export default RoleTabs;
