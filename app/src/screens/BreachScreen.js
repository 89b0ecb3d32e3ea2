import { observer } from 'mobx-react';
import { useEffect, useLayoutEffect } from 'react';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import Placeholder from '../common/Placeholder.js';
import LinkSteps from '../components/account/LinkSteps.js';
import PermitsPage from '../components/account/PermitsPage.js';
import SignedIn from '../components/account/SignedIn.js';
import useFreshLinks from '../components/account/useFreshLinks.js';
import BreachForm from '../components/breach/BreachForm.js';
import NotFiledNotice from '../components/breach/NotFiledNotice.js';
import OtherChannel from '../components/breach/OtherChannel.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const CannotFile = () => (
  <Panel title={t('breach.otherChannel.cannotFile')}>
    <OtherChannel offersForm />
  </Panel>
);

/** The form, or the step that the account lacks. */
const NextStep = observer(function NextStep({ onFiled }) {
  const links = useFreshLinks();
  const { error, value } = links.list;
  const isLinked = links.linked.length > 0;
  if (isLinked || (!value && !error)) {
    return (
      <Page title={t('common.titles.breach')}>
        {isLinked ? <BreachForm onFiled={onFiled} /> : <Placeholder rows={3} />}
      </Page>
    );
  }
  if (links.pending.length > 0 || !value) {
    return (
      <PermitsPage links={links}>
        <NotFiledNotice reason={value && 'breach.notFiled.pending'} />
      </PermitsPage>
    );
  }
  const wasLinked = links.all.some((link) => link.revokedFor !== 'refused');
  const reason =
    links.all.length > 0 &&
    (wasLinked ? 'breach.notFiled.revoked' : 'links.revokedFor.refused');
  return (
    <LinkSteps notice={reason && <NotFiledNotice brief reason={reason} />}>
      <CannotFile />
    </LinkSteps>
  );
});

export default observer(function BreachScreen({ navigation }) {
  const { server, session } = useStores();
  const draft = session.breachDraft;
  useLayoutEffect(() => {
    draft.begin();
  }, [draft]);
  useEffect(() => {
    server.check();
  }, [server]);

  function showReceipt({ id }) {
    draft.markReceiptSeen();
    navigation.replace('BreachReceipt', { id });
  }

  const isStuck = server.unreachable || session.expired;
  return (
    <SignedIn note={isStuck ? <NotFiledNotice /> : <CannotFile />}>
      <NextStep onFiled={showReceipt} />
    </SignedIn>
  );
});
