import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import EmailRegulator from './EmailRegulator.js';

/**
 * For someone who is stuck: the plain truth, the deadline and the other way to
 * report. A `brief` one leaves those two to the form that it is on. `reason`
 * and `title` are messages.
 */
export default observer(function NotFiledNotice({
  brief,
  reason,
  title,
  tone = 'warning',
  ...notice
}) {
  const draft = useStores().session.accountStores?.breachDraft;
  const truth =
    draft?.unconfirmed && !draft.form.submitting
      ? 'breach.notFiled.maybe'
      : 'breach.notFiled.nothing';
  return (
    <Notice
      {...notice}
      text={joined([reason && t(reason), t(truth)], ' ')}
      title={title && t(title)}
      tone={tone}
    >
      {!brief && <EmailRegulator />}
    </Notice>
  );
});
