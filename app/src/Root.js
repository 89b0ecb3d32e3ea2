import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import TapShield from './common/TapShield.js';
import { API_URL } from './config.js';
import { linkedScreen } from './device/sharedLink.js';
import { currentLanguage, restoreLanguage } from './i18n.js';
import loadBeyondHome from './launch/loadBeyondHome.js';
import Navigation from './Navigation.js';
import { StoresContext } from './stores/context.js';
import LaunchStore from './stores/LaunchStore.js';
import { PALETTE } from './theme.js';

const styles = StyleSheet.create({
  root: { backgroundColor: PALETTE.bar, flex: 1 },
});

const Root = observer(function Root({ launch }) {
  const [hasLanguage, setHasLanguage] = useState(false);
  const { AppToast, stores } = launch.app ?? {};

  useEffect(() => {
    restoreLanguage().then(() => setHasLanguage(true));
  }, []);
  useEffect(() => {
    if (hasLanguage && !launch.app) launch.load();
  }, [hasLanguage, launch]);
  useEffect(() => stores?.start(), [stores]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <StoresContext value={stores}>
          {hasLanguage && (
            <Navigation key={currentLanguage()} launch={launch} />
          )}
          {AppToast && <AppToast />}
        </StoresContext>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
});

/**
 * Returns the app's root component. Android may destroy its activity and mount the
 * root again while JavaScript runs on, so the stores are made outside it.
 */
export default function createRoot(apiUrl = API_URL) {
  const launch = new LaunchStore({
    apiUrl,
    loadBeyondHome,
    wanted: linkedScreen(),
  });
  return () => <Root launch={launch} />;
}
