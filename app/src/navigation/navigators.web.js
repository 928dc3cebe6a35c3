/*
 * The same routers as on a phone, with plain views. A browser shows no transitions, and would still
 * set up their animated cards at each screen's opening.
 */
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A covered screen keeps its layout and its scrolling, but takes no focus and costs no styling. */
const Pile = ({ state, descriptors }) => (
  <View style={styles.fill}>
    {state.routes.map(({ key }, index) => {
      const isCovered = index !== state.index;
      return (
        <View
          key={key}
          inert={isCovered}
          aria-hidden={isCovered}
          style={[StyleSheet.absoluteFill, isCovered && styles.covered]}
        >
          {descriptors[key].render()}
        </View>
      );
    })}
  </View>
);

const Stack = (props) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Pile state={state} descriptors={descriptors} />
    </NavigationContent>
  );
};

const Tabs = ({ tabBar, ...props }) => {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    props,
  );
  const insets = useSafeAreaInsets();
  const isAtSide = props.screenOptions.tabBarPosition === 'left';
  const bar = tabBar({ state, navigation, insets });
  return (
    <NavigationContent>
      <View style={[styles.fill, isAtSide && styles.row]}>
        {isAtSide && bar}
        <Pile state={state} descriptors={descriptors} />
        {!isAtSide && bar}
      </View>
    </NavigationContent>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  // Older browsers draw it all the same, so it also lies underneath.
  covered: { contentVisibility: 'hidden', zIndex: -1 },
});

export const createStackNavigator = createNavigatorFactory(Stack);
export const createBottomTabNavigator = createNavigatorFactory(Tabs);
