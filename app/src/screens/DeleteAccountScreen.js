import { observer } from 'mobx-react';
import { useState } from 'react';
import Outcome from '../common/Outcome.js';
import Page from '../common/Page.js';
import DeletionPage from '../components/account/DeletionPage.js';
import DeletionTerms from '../components/account/DeletionTerms.js';
import SecondFactor from '../components/account/SecondFactor.js';
import SignedIn from '../components/account/SignedIn.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const frame = (content) => (
  <Page title={t('account.deletion.title')}>{content}</Page>
);

export default observer(function DeleteAccountScreen() {
  const { session } = useStores();
  const [isDeleted, setDeleted] = useState(false);
  if (isDeleted) {
    return frame(
      <Outcome icon="check" title={t('account.deletion.done')} tone="good" />,
    );
  }

  const remove = () => session.deleteAccount(() => setDeleted(true));
  return (
    <SignedIn note={<DeletionTerms />}>
      <SecondFactor api={session.api} frame={frame}>
        {frame(<DeletionPage onDelete={remove} />)}
      </SecondFactor>
    </SignedIn>
  );
});
