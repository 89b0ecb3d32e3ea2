import { observer } from 'mobx-react';
import { SIGN_IN_CODE_MINUTES } from '../../../../rules/accounts.js';
import { emailAsTyped } from '../../../../rules/emailAddress.js';
import ActionButton from '../../common/ActionButton.js';
import ButtonRow from '../../common/ButtonRow.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  EMAIL_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import IntroBand from '../../common/IntroBand.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import TaskButton from '../../common/TaskButton.js';
import { t } from '../../i18n.js';

const EmailStep = ({ children, emailHint, flow, notice, text, title }) => (
  <FormBody form={flow.emailForm} submitTitle={t('account.sendCode')}>
    <IntroBand text={text} title={title}>
      {notice}
      <FailureNotice />
      <Panel>
        <FormTextInput
          {...EMAIL_KEYBOARD}
          hint={emailHint}
          label={t('common.email')}
          name="email"
          submits
        />
      </Panel>
    </IntroBand>
    {children}
  </FormBody>
);

function MailNotice({ failure, state }) {
  if (state === 'resent') {
    return <Notice live text={t('account.resent')} tone="good" />;
  }
  if (!failure) return null;
  return failure.code ? (
    <Notice text={t(failure.message)} tone="bad" />
  ) : (
    <Notice live text={t('account.maybeSent')} tone="warning" />
  );
}

const CodeStep = observer(function CodeStep({ children, codeHint, flow }) {
  const { changeEmail, codeForm, mail, resend, sentTo } = flow;
  return (
    <FormBody form={codeForm} submitTitle={t('account.signIn')}>
      <IntroBand
        text={t(`account.codeMail.${mail.state}`, {
          email: emailAsTyped(sentTo ?? ''),
          minutes: SIGN_IN_CODE_MINUTES,
        })}
        title={t('account.checkEmail')}
      >
        <MailNotice {...mail} />
        <FailureNotice />
        <Panel>
          <FormTextInput
            autoComplete="one-time-code"
            autoFocus
            hint={codeHint}
            inputMode="numeric"
            label={t('account.code')}
            name="code"
            submits
          />
          <ButtonRow>
            <TaskButton task={resend} title={t('account.resend')} />
            <ActionButton
              look="outline"
              onPress={changeEmail}
              title={t('account.changeEmail')}
            />
          </ButtonRow>
        </Panel>
      </IntroBand>
      {children}
    </FormBody>
  );
});

/** Both steps of a SignInFlow. `notice` goes above the fields, and children below. */
export default observer(function SignInForm(props) {
  return props.flow.sentTo ? <CodeStep {...props} /> : <EmailStep {...props} />;
});
