import { observer } from 'mobx-react';
import { emailAsTyped } from '../../../../rules/emailAddress.js';
import FormBody from '../../common/form/FormBody.js';
import FormChoice from '../../common/form/FormChoice.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import DiscardButton from '../DiscardButton.js';
import TrialNotice from '../TrialNotice.js';
import blockOf from './blockOf.js';
import BreachNotices from './BreachNotices.js';
import IncidentStep from './IncidentStep.js';
import OtherChannel from './OtherChannel.js';
import PremisesStep from './PremisesStep.js';
import WhatToReport from './WhatToReport.js';

export default observer(function BreachForm({ onFiled }) {
  const { server, session } = useStores();
  const { breachDraft: draft, links } = session.accountStores;
  const email = emailAsTyped(session.account.email);
  const block = blockOf(draft, server);

  return (
    <FormBody
      blockedBy={server.unreachable && t('breach.form.needsConnection')}
      form={draft.form}
      onDone={onFiled}
      submitTitle={t('common.submitReport')}
    >
      <BreachNotices block={block} draft={draft} />
      <WhatToReport />
      <PremisesStep draft={draft} links={links.linked} />
      {block && (
        <OtherChannel
          premises={draft.link}
          title={t('breach.otherChannel.cannotFile')}
        />
      )}
      <IncidentStep draft={draft} />
      <TrialNotice />
      <Panel title={t('breach.form.police')}>
        <FormChoice
          across
          label={t('breach.form.policeCalled')}
          name="policeCalled"
        />
        {draft.form.values.policeCalled && (
          <>
            <FormTextInput
              {...CODE_KEYBOARD}
              hint={t('breach.form.caseNumberHint')}
              label={t('breach.facts.policeCaseNo')}
              name="policeCaseNo"
              next="policeAgency"
            />
            <FormTextInput
              label={t('breach.form.policeAgency')}
              name="policeAgency"
              next="witnesses"
            />
          </>
        )}
      </Panel>
      <Panel title={t('breach.form.people')}>
        <FormTextInput
          label={t('breach.form.witnesses')}
          multiline
          name="witnesses"
          placeholder={t('breach.form.witnessesPlaceholder')}
        />
        <FormTextInput
          hint={t('breach.form.confirmationGoesTo', { email })}
          label={t('breach.form.contact')}
          name="contact"
        />
      </Panel>
      <DiscardButton draft={draft} />
    </FormBody>
  );
});
