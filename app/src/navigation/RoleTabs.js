import { TabContext, useDeclared } from '../components/declared';
import useIsDesktop from '../components/useIsDesktop';
import { useAccount } from '../redux/hooks';
import { createBottomTabNavigator } from './navigators';
import Scene from './Scene';
import TabBar from './TabBar';
import TABS from './tabs';

const { Navigator, Screen } = createBottomTabNavigator();

const asTab = ({ children }) => (
  <TabContext.Provider value>
    <Scene>{children}</Scene>
  </TabContext.Provider>
);

const drawBar = (props) => <TabBar {...props} />;

const RoleTabs = () => {
  const { role } = useAccount();
  const { screens } = useDeclared();
  const options = {
    headerShown: false,
    lazy: false,
    tabBarPosition: useIsDesktop() ? 'left' : 'bottom',
  };
  return (
    <Navigator screenOptions={options} screenLayout={asTab} tabBar={drawBar}>
      {TABS[role]
        .filter((name) => screens[name])
        .map((name) => (
          <Screen key={name} name={name} component={screens[name].component} />
        ))}
    </Navigator>
  );
};

export default RoleTabs;
