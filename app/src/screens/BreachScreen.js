import { observer } from 'mobx-react';
import { useEffect } from 'react';
import Page from '../common/Page.js';
import Spinner from '../common/Spinner.js';
import LinkSteps from '../components/account/LinkSteps.js';
import PermitsPage from '../components/account/PermitsPage.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';
import BreachForm from '../components/breach/BreachForm.js';
import NotFiledNotice from '../components/breach/NotFiledNotice.js';
import { useStores } from '../stores/context.js';

const TITLE = 'Breach of Peace';

/** The form, or the step that the account lacks. */
const NextStep = observer(function NextStep({ onFiled }) {
  const links = useFreshLinks();
  if (links.linked.length > 0) {
    return (
      <Page title={TITLE}>
        <BreachForm onFiled={onFiled} />
      </Page>
    );
  }
  if (!links.list.value && !links.list.error) {
    return (
      <Page title={TITLE}>
        <Spinner />
      </Page>
    );
  }
  if (links.pending.length > 0 || !links.list.value) {
    return (
      <PermitsPage links={links}>
        <NotFiledNotice reason="You can file once a link is confirmed." />
      </PermitsPage>
    );
  }
  const revoked = links.all.length > 0;
  return (
    <LinkSteps>
      <NotFiledNotice
        reason={revoked ? 'Your link to the permit was revoked.' : undefined}
      />
    </LinkSteps>
  );
});

export default function BreachScreen({ navigation }) {
  const { server } = useStores();
  useEffect(() => {
    server.check();
  }, [server]);

  return (
    <SignedIn note={<NotFiledNotice />}>
      <NextStep
        onFiled={(receipt) => navigation.replace('BreachReceipt', receipt)}
      />
    </SignedIn>
  );
}
