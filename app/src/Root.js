import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import LoadFailure from './common/LoadFailure.js';
import AppToast from './components/AppToast.js';
import { API_URL } from './config.js';
import Navigation from './Navigation.js';
import AppStores from './stores/AppStores.js';
import { StoresContext } from './stores/context.js';
import Loadable from './stores/Loadable.js';
import { PALETTE } from './theme.js';

const styles = StyleSheet.create({
  root: { backgroundColor: PALETTE.teal, flex: 1 },
});

const UNREADABLE = {
  code: 'storage',
  message:
    'The app could not read its storage on this device. Nothing was deleted.',
};

export default observer(function Root({ apiUrl = API_URL }) {
  const [launch] = useState(
    () => new Loadable(() => new AppStores(apiUrl).restore()),
  );
  const stores = launch.value;
  useEffect(() => {
    launch.load();
  }, [launch]);
  useEffect(() => stores?.start(), [stores]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        {stores && (
          <StoresContext value={stores}>
            <Navigation key={stores.language.current} />
            <AppToast />
          </StoresContext>
        )}
        {launch.error && (
          <SafeAreaView>
            <LoadFailure
              error={UNREADABLE}
              onRetry={launch.load}
              title="Could not start"
            />
          </SafeAreaView>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
