import { observer } from 'mobx-react';
import { message } from '../../../../rules/messages/message.js';
import Notice from '../../common/Notice.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import OtherChannel from './OtherChannel.js';

function whatIsFiled({ form, state, unconfirmed }) {
  if (state.filedAs) {
    return message('breach.form.filedMeanwhile', { refCode: state.filedAs });
  }
  return unconfirmed && !form.submitting
    ? 'breach.notFiled.maybe'
    : 'breach.notFiled.nothing';
}

/**
 * For someone who is stuck: the plain truth, the deadline and the other way to
 * report. A `brief` one leaves those two to the page that it is on. `reason`
 * and `title` are messages.
 */
export default observer(function NotFiledNotice({
  brief,
  reason,
  title,
  tone = 'warning',
  ...notice
}) {
  const truth = whatIsFiled(useStores().session.breachDraft);
  return (
    <Notice
      {...notice}
      text={joined([reason && t(reason), t(truth)], ' ')}
      title={title && t(title)}
      tone={tone}
    >
      {!brief && <OtherChannel offersForm />}
    </Notice>
  );
});
