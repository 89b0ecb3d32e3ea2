import { NavigationContext } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import SignInScreen from './screens/SignInScreen.js';
import Shell from './Shell.js';

// The form kit asks whether its screen is in front. The desk stacks none.
const IN_FRONT = { isFocused: () => true };

export default observer(function Root({ session }) {
  return (
    <SafeAreaProvider>
      <NavigationContext value={IN_FRONT}>
        {session.email ? (
          <Shell session={session} />
        ) : (
          <SignInScreen session={session} />
        )}
      </NavigationContext>
    </SafeAreaProvider>
  );
});
