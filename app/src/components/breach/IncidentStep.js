import { observer } from 'mobx-react';
import FormChoice from '../../common/form/FormChoice.js';
import FormTextInput from '../../common/form/FormTextInput.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import DescriptionInput from '../DescriptionInput.js';
import IncidentTimeInput from '../IncidentTimeInput.js';
import DeadlineNotice from './DeadlineNotice.js';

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
