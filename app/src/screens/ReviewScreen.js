import { observer } from 'mobx-react';
import Page from '../common/Page.js';
import SecondFactor from '../components/account/SecondFactor.js';
import SignedIn from '../components/account/SignedIn.js';
import ReviewPage from '../components/reports/ReviewPage.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

const frame = (content) => (
  <Page title={t('common.titles.review')}>{content}</Page>
);

export default observer(function ReviewScreen() {
  const { api } = useStores().session;
  return (
    <SignedIn>
      <SecondFactor api={api} frame={frame}>
        <ReviewPage />
      </SecondFactor>
    </SignedIn>
  );
});
