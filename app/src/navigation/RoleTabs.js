import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabContext, useDeclared } from '../components/declared';
import { useAccount } from '../redux/hooks';
import ScreenBoundary from './ScreenBoundary';
import TabBar from './TabBar';
import TABS from './tabs';

const { Navigator, Screen } = createBottomTabNavigator();

const OPTIONS = { headerShown: false };

const asTab = ({ children }) => (
  <TabContext.Provider value>
    <ScreenBoundary>{children}</ScreenBoundary>
  </TabContext.Provider>
);

const drawBar = (props) => <TabBar {...props} />;

const RoleTabs = () => {
  const { role } = useAccount();
  const { screens } = useDeclared();
  return (
    <Navigator screenOptions={OPTIONS} screenLayout={asTab} tabBar={drawBar}>
      {TABS[role]
        .filter((name) => screens[name])
        .map((name) => (
          <Screen key={name} name={name} component={screens[name].component} />
        ))}
    </Navigator>
  );
};

export default RoleTabs;
