import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { DeclaredContext } from '../components/declared';
import Slot from '../components/Slot';
import { useT } from '../i18n';
import { useAccount } from '../redux/hooks';
import theme from '../themes';
import declarationsFor, { audienceOf } from './declarationsFor';
import firstScreenOf from './firstScreenOf';
import linkingFor from './linkingFor';
import { createStackNavigator } from './navigators';
import RoleTabs from './RoleTabs';
import Scene from './Scene';
import TABS from './tabs';

const { Navigator, Screen } = createStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.ground },
};

const OPTIONS = { headerShown: false };

const asScene = ({ children }) => <Scene>{children}</Scene>;

/** One stack of every screen that this account may open. A task covers the tabs. */
const Root = () => {
  const t = useT();
  const account = useAccount();
  const declared = useMemo(() => declarationsFor(account), [account]);
  const { screens } = declared;
  const audience = audienceOf(account);
  const first = firstScreenOf(account);
  const linking = useMemo(
    () => linkingFor({ first, screens, tabs: TABS[audience] ?? [] }),
    [first, screens, audience],
  );
  // When the account changes, the stack starts again at whichever screen is listed first.
  const stacked = Object.entries(screens)
    .filter(([name]) => name !== 'Home')
    .sort(([one], [other]) => (other === first) - (one === first));
  return (
    <DeclaredContext.Provider value={declared}>
      <Slot key={account?.id} name='unseen' />
      <NavigationContainer
        theme={NAVIGATION_THEME}
        linking={linking}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        {/* Without the key, a closing screen would be drawn once more with no account. */}
        <Navigator
          key={account?.id}
          initialRouteName={first}
          screenOptions={OPTIONS}
          screenLayout={asScene}
        >
          {first === 'Tabs' && (
            <Screen name='Tabs' navigationKey={account.id} component={RoleTabs} />
          )}
          {stacked.map(([name, { component }]) => (
            <Screen
              key={name}
              name={name}
              navigationKey={`${audience} ${account?.id}`}
              component={component}
            />
          ))}
        </Navigator>
      </NavigationContainer>
    </DeclaredContext.Provider>
  );
};

export default Root;
