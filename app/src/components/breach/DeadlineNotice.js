import { observer } from 'mobx-react';
import { breachDeadline } from '../../../../rules/breachDeadline.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { dueBy } from './reportText.js';

/** The rule's deadline, and this incident's own once the answers give it. */
export default observer(function DeadlineNotice({ draft }) {
  const { occurredAt, serious } = draft.form.values;
  const { timeZone } = draft;
  const { dueAt, late } = breachDeadline(
    { occurredAt, serious, timeZone },
    Date.now(),
  );
  if (!dueAt) return <Notice icon="timer" text={t('terms.breachDeadline')} />;
  return (
    <Notice
      icon="timer"
      live
      text={t(late ? 'breach.deadline.passed' : 'breach.deadline.asap')}
      title={dueBy({ dueAt, timeZone })}
      tone={late || serious ? 'warning' : 'info'}
    />
  );
});
