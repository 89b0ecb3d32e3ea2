import AddByCodeScreen from './AddByCodeScreen.js';
import AddToReportScreen from './AddToReportScreen.js';
import BreachScreen from './BreachScreen.js';
import BreachAddendumScreen from './BreachAddendumScreen.js';
import BreachDraftScreen from './BreachDraftScreen.js';
import BreachListScreen from './BreachListScreen.js';
import BreachReceiptScreen from './BreachReceiptScreen.js';
import BreachRecordScreen from './BreachRecordScreen.js';
import BusinessScreen from './BusinessScreen.js';
import ChooseBusinessScreen from './ChooseBusinessScreen.js';
import ComplaintScreen from './ComplaintScreen.js';
import ComplaintReceiptScreen from './ComplaintReceiptScreen.js';
import ComplaintRecordScreen from './ComplaintRecordScreen.js';
import DeleteAccountScreen from './DeleteAccountScreen.js';
import LinkPermitScreen from './LinkPermitScreen.js';
import MyReportsScreen from './MyReportsScreen.js';
import NameScreen from './NameScreen.js';
import NeutralScreen from './NeutralScreen.js';
import PeopleScreen from './PeopleScreen.js';
import PermitScreen from './PermitScreen.js';
import PermitsScreen from './PermitsScreen.js';
import ReviewScreen from './ReviewScreen.js';
import SafetyScreen from './SafetyScreen.js';
import SearchScreen from './SearchScreen.js';
import SettingsScreen from './SettingsScreen.js';
import SignInScreen from './SignInScreen.js';

/** Every screen but Home, by the name that `navigate` takes. */
export default {
  AddByCode: { component: AddByCodeScreen },
  AddToReport: { component: AddToReportScreen },
  Breach: { component: BreachScreen },
  BreachAddendum: { component: BreachAddendumScreen },
  BreachDraft: { component: BreachDraftScreen },
  BreachList: { component: BreachListScreen },
  BreachReceipt: { component: BreachReceiptScreen },
  BreachRecord: { component: BreachRecordScreen },
  Business: { component: BusinessScreen },
  ChooseBusiness: { component: ChooseBusinessScreen },
  Complaint: { component: ComplaintScreen },
  ComplaintReceipt: { component: ComplaintReceiptScreen },
  ComplaintRecord: { component: ComplaintRecordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  LinkPermit: { component: LinkPermitScreen },
  MyReports: { component: MyReportsScreen },
  Name: { component: NameScreen },
  Neutral: { component: NeutralScreen, options: { animation: 'none' } },
  People: { component: PeopleScreen },
  Permit: { component: PermitScreen },
  Permits: { component: PermitsScreen },
  Review: { component: ReviewScreen },
  Safety: { component: SafetyScreen },
  Search: { component: SearchScreen },
  Settings: { component: SettingsScreen },
  SignIn: { component: SignInScreen },
};

const ABOUT_ONE_REPORT = ['Complaint', 'ComplaintReceipt', 'ComplaintRecord'];

/** "Keep nothing" ends when the last screen about its report has been left, however that was. */
export function onNavigate({ complaints }, { routes }) {
  if (!routes.some(({ name }) => ABOUT_ONE_REPORT.includes(name)))
    complaints.forget();
}
