import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import Fact from '../../common/Fact.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput from '../../common/form/FormTextInput.js';
import IntroBand from '../../common/IntroBand.js';
import LoadFailure from '../../common/LoadFailure.js';
import Panel from '../../common/Panel.js';
import QrCode from '../../common/QrCode.js';
import Spinner from '../../common/Spinner.js';
import { t } from '../../i18n.js';
import SecondFactorStore from '../../stores/account/SecondFactorStore.js';

const keyOf = (uri) =>
  /secret=(\w+)/
    .exec(uri)[1]
    .match(/.{1,4}/g)
    .join(' ');

const CodeForm = ({ form, uri }) => (
  <FormBody form={form} submitTitle={t('account.secondFactor.submit')}>
    <IntroBand
      text={t(
        uri
          ? 'account.secondFactor.setupText'
          : 'account.secondFactor.codeText',
      )}
      title={t(
        uri
          ? 'account.secondFactor.setupTitle'
          : 'account.secondFactor.codeTitle',
      )}
    >
      <FailureNotice />
      <Panel>
        {uri && <QrCode label={t('account.secondFactor.qrCode')} text={uri} />}
        {uri && (
          <Fact
            kind="label"
            label={t('account.secondFactor.key')}
            value={keyOf(uri)}
          />
        )}
        <FormTextInput
          autoComplete="one-time-code"
          autoFocus={!uri}
          hint={uri ? undefined : t('account.secondFactor.lost')}
          inputMode="numeric"
          label={t('account.secondFactor.code')}
          name="code"
          submits
        />
      </Panel>
    </IntroBand>
  </FormBody>
);

/**
 * Asks a reviewer for the second factor in place of its children, until the token
 * has it. `frame(content)` puts the page around the question.
 */
export default observer(function SecondFactor({ api, children, frame }) {
  const [{ form, step }] = useState(() => new SecondFactorStore(api));
  useEffect(() => {
    step.load();
  }, [step]);

  const { error, value } = step;
  if (value) {
    return value.isNeeded
      ? frame(<CodeForm form={form} uri={value.uri} />)
      : children;
  }
  return frame(
    error ? (
      <LoadFailure
        error={error}
        onRetry={step.load}
        title={t('account.secondFactor.failed')}
      />
    ) : (
      <Spinner />
    ),
  );
});
