import { observer } from 'mobx-react';
import Notice from '../../common/Notice.js';
import { useStores } from '../../stores/context.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';

const NOTHING_FILED = 'Nothing has been filed.';
const MAYBE_FILED =
  'Your last try got no answer, so do not count this report as filed until you see a reference code. Submitting it again never files it twice.';

/** For wherever filing is blocked: the plain truth, the deadline and the other way to report. */
export default observer(function NotFiledNotice({
  reason,
  tone = 'warning',
  ...notice
}) {
  const { server, session } = useStores();
  const draft = session.accountStores?.breachDraft;
  const truth =
    draft?.unconfirmed && !draft.form.submitting ? MAYBE_FILED : NOTHING_FILED;
  const otherWay = `If you cannot file here in time, report to ${server.breachChannel}.`;
  return (
    <Notice
      {...notice}
      text={joined(
        [
          joined([reason, truth], ' '),
          `${t('terms.breachDeadline')} ${otherWay}`,
        ],
        '\n\n',
      )}
      tone={tone}
    />
  );
});
