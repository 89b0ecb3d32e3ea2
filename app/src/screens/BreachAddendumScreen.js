import Page from '../common/Page.js';
import SignedIn from '../components/account/SignedIn.js';
import AddendumForm from '../components/breach/AddendumForm.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default function BreachAddendumScreen({ navigation, route }) {
  const { toast } = useStores();

  function finish() {
    toast.show('breach.addendum.added');
    navigation.goBack();
  }

  return (
    <SignedIn>
      <Page title={t('breach.addendum.add')}>
        <AddendumForm onDone={finish} reportId={route.params.id} />
      </Page>
    </SignedIn>
  );
}
