import { observer } from 'mobx-react';
import { SIGN_IN_CODE_MINUTES } from '../../../../rules/accounts.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  EMAIL_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import IntroBand from '../../common/IntroBand.js';
import Notice from '../../common/Notice.js';
import Page from '../../common/Page.js';
import Panel from '../../common/Panel.js';
import TaskButton from '../../common/TaskButton.js';
import { useStores } from '../../stores/context.js';

const EmailStep = observer(function EmailStep({ children }) {
  const { session } = useStores();
  return (
    <FormBody form={session.signIn.emailForm} submitTitle="Send me a code">
      <IntroBand
        text="We e-mail you a code, so there is no password. Searching and reporting a violation need no account."
        title="For permit holders and employees"
      >
        {session.expired && (
          <Notice
            live
            text="Your sign-in has expired. Sign in again to pick up where you were."
            tone="warning"
          />
        )}
        <FailureNotice />
        <Panel>
          <FormTextInput
            {...EMAIL_KEYBOARD}
            hint="Use your work address if you have one. A new address registers a new account."
            label="E-mail"
            name="email"
            submits
          />
        </Panel>
      </IntroBand>
      {children}
    </FormBody>
  );
});

const CodeStep = observer(function CodeStep({ children }) {
  const { server, session, toast } = useStores();
  const { changeEmail, codeForm, resend, sentTo } = session.signIn;
  const sendAgain = async () =>
    (await resend()) && toast.show('A new code is on its way.');

  return (
    <FormBody form={codeForm} submitTitle="Sign in">
      <IntroBand
        text={`We sent a 6-digit code to ${sentTo}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
        title="Check your e-mail"
      >
        <FailureNotice />
        <Panel>
          <FormTextInput
            autoComplete="one-time-code"
            autoFocus
            hint={
              server.facts?.trial
                ? 'A trial server with no mail server prints the e-mail on its console.'
                : undefined
            }
            inputMode="numeric"
            label="Code"
            name="code"
            submits
          />
          <ButtonRow>
            <TaskButton task={sendAgain} title="Resend code" />
            <ActionButton
              look="outline"
              onPress={changeEmail}
              title="Change e-mail"
            />
          </ButtonRow>
        </Panel>
      </IntroBand>
      {children}
    </FormBody>
  );
});

/** The sign-in page. Children go below its fields. */
export default observer(function SignInSteps({ children }) {
  const Step = useStores().session.signIn.sentTo ? CodeStep : EmailStep;
  return (
    <Page title="Sign in">
      <Step>{children}</Step>
    </Page>
  );
});
