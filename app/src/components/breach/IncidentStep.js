import { observer } from 'mobx-react';
import { breachDeadline } from '../../../../rules/breachDeadline.js';
import FormChoice from '../../common/form/FormChoice.js';
import FormTextInput from '../../common/form/FormTextInput.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import DescriptionInput from '../DescriptionInput.js';
import IncidentTimeInput from '../IncidentTimeInput.js';
import { dueBy } from './reportText.js';

/** The rule's deadline, and this incident's own once the answers give it. */
const DeadlineNotice = observer(function DeadlineNotice({ draft }) {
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

export default observer(function IncidentStep({ draft }) {
  return (
    <Panel title={t('breach.sections.incident')}>
      <IncidentTimeInput county={draft.premises?.business.county} />
      <FormChoice across label={t('breach.form.serious')} name="serious" />
      <DeadlineNotice draft={draft} />
      <FormTextInput
        label={t('breach.form.location')}
        name="locationOnPremises"
        next="description"
        placeholder={t('breach.form.locationPlaceholder')}
      />
      <DescriptionInput placeholder={t('breach.form.descriptionPlaceholder')} />
      <FormTextInput
        inputMode="numeric"
        label={t('breach.form.persons')}
        name="personsInvolved"
      />
      <FormChoice across label={t('breach.form.injuries')} name="injuries" />
    </Panel>
  );
});
