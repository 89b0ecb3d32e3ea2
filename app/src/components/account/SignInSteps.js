import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import PrivacyLink from '../PrivacyLink.js';
import SignInForm from './SignInForm.js';

/** The sign-in page. Children go below its fields. */
export default observer(function SignInSteps({ children }) {
  const { server, session } = useStores();
  return (
    <Page title={t('account.signIn')}>
      <SignInForm
        codeHint={server.facts?.trial ? t('account.trialHint') : undefined}
        emailHint={t('account.emailHint')}
        flow={session.signIn}
        notice={
          session.expired && (
            <Notice live text={t('account.expired')} tone="warning" />
          )
        }
        text={t('account.intro')}
        title={t('account.forWhom')}
      >
        {children}
        <Panel flush>
          <PrivacyLink />
        </Panel>
      </SignInForm>
    </Page>
  );
});
