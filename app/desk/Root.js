import { NavigationContext } from '@react-navigation/native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import SignInScreen from './screens/SignInScreen.js';
import Shell from './Shell.js';

// The form kit asks whether its screen is in front. The desk stacks none.
const IN_FRONT = { isFocused: () => true };

export default function Root({ session }) {
  return (
    <SafeAreaProvider>
      <NavigationContext value={IN_FRONT}>
        <SignInScreen session={session}>
          <Shell session={session} />
        </SignInScreen>
      </NavigationContext>
    </SafeAreaProvider>
  );
}
