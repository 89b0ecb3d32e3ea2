import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet } from 'react-native';
import ScreenGuard from './common/ScreenGuard.js';
import BreachReceiptScreen from './screens/BreachReceiptScreen.js';
import BreachScreen from './screens/BreachScreen.js';
import BusinessScreen from './screens/BusinessScreen.js';
import ChooseBusinessScreen from './screens/ChooseBusinessScreen.js';
import ComplaintReceiptScreen from './screens/ComplaintReceiptScreen.js';
import ComplaintScreen from './screens/ComplaintScreen.js';
import HomeScreen from './screens/HomeScreen.js';
import LinkPermitScreen from './screens/LinkPermitScreen.js';
import MyReportsScreen from './screens/MyReportsScreen.js';
import PermitsScreen from './screens/PermitsScreen.js';
import ReviewScreen from './screens/ReviewScreen.js';
import SearchScreen from './screens/SearchScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import SignInScreen from './screens/SignInScreen.js';
import ComplaintRecordScreen from './screens/ComplaintRecordScreen.js';
import AddByCodeScreen from './screens/AddByCodeScreen.js';
import AddToReportScreen from './screens/AddToReportScreen.js';
import SafetyScreen from './screens/SafetyScreen.js';
import NeutralScreen from './screens/NeutralScreen.js';
import BreachRecordScreen from './screens/BreachRecordScreen.js';
import BreachAddendumScreen from './screens/BreachAddendumScreen.js';
import BreachListScreen from './screens/BreachListScreen.js';
import PermitScreen from './screens/PermitScreen.js';
import { useStores } from './stores/context.js';

const styles = StyleSheet.create({
  card: { flex: 1 },
});

const SCREENS = {
  Home: HomeScreen,
  Search: SearchScreen,
  Business: BusinessScreen,
  Complaint: ComplaintScreen,
  ChooseBusiness: ChooseBusinessScreen,
  ComplaintReceipt: ComplaintReceiptScreen,
  MyReports: MyReportsScreen,
  Breach: BreachScreen,
  BreachReceipt: BreachReceiptScreen,
  Settings: SettingsScreen,
  SignIn: SignInScreen,
  Permits: PermitsScreen,
  LinkPermit: LinkPermitScreen,
  ComplaintRecord: ComplaintRecordScreen,
  AddByCode: AddByCodeScreen,
  AddToReport: AddToReportScreen,
  Safety: SafetyScreen,
  Neutral: NeutralScreen,
  BreachRecord: BreachRecordScreen,
  BreachAddendum: BreachAddendumScreen,
  BreachList: BreachListScreen,
  Permit: PermitScreen,
  Review: ReviewScreen,
};

// The browser's Back works, yet its history shows one address and one title, and
// so nothing of what was looked up or reported.
const BROWSER_HISTORY = Platform.select({
  web: {
    getPathFromState: () => '/',
    getStateFromPath: () => undefined,
    prefixes: [],
  },
});

const BACK_TO_THE_FORM = { routes: [{ name: 'Home' }, { name: 'Complaint' }] };

const Stack = createStackNavigator();

export default function Navigation() {
  const { interrupted } = useStores().complaints;
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      initialState={interrupted ? BACK_TO_THE_FORM : undefined}
      linking={BROWSER_HISTORY}
    >
      <Stack.Navigator
        screenLayout={ScreenGuard}
        screenOptions={{ cardStyle: styles.card, headerShown: false }}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen component={component} key={name} name={name} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
