import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ScreenGuard from './common/ScreenGuard.js';
import historyGuard from './historyGuard.js';
import HomeScreen from './screens/HomeScreen.js';
import { PALETTE } from './theme.js';

const Stack = createStackNavigator();

const styles = StyleSheet.create({
  card: { backgroundColor: PALETTE.clear, flex: 1 },
});

// The browser's Back works, yet its history shows one address and one title, and
// so nothing of what was looked up or reported.
const BROWSER_HISTORY = Platform.select({
  web: {
    getPathFromState: () => '/',
    getStateFromPath: () => undefined,
    prefixes: [],
  },
});

const guarded = ({ children }) => <ScreenGuard>{children}</ScreenGuard>;

/** Home at once. A screen that is asked for before the others exist opens when they do. */
export default observer(function Navigation({ launch }) {
  const navigation = useNavigationContainerRef();
  const { app, wanted } = launch;

  function openWanted() {
    if (!launch.app || !launch.wanted || !navigation.isReady()) return;
    navigation.dispatch(
      StackActions.push(launch.wanted.name, launch.wanted.params),
    );
    launch.want(null);
  }
  useEffect(openWanted, [app, launch, navigation, wanted]);

  function onStateChange(state) {
    launch.navigationState = state;
    app?.onNavigate(app.stores, state);
  }

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      initialState={launch.navigationState}
      linking={BROWSER_HISTORY}
      onReady={openWanted}
      onStateChange={onStateChange}
      onUnhandledAction={({ payload }) => app || launch.want(payload)}
      ref={navigation}
    >
      <Stack.Navigator
        screenLayout={guarded}
        UNSTABLE_router={historyGuard}
        screenOptions={{ cardStyle: styles.card, headerShown: false }}
      >
        <Stack.Screen name="Home">
          {(props) => <HomeScreen {...props} launch={launch} />}
        </Stack.Screen>
        {Object.entries(app?.routes ?? {}).map(([name, route]) => (
          <Stack.Screen key={name} name={name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
