import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { ScrollView, StyleSheet } from 'react-native';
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
import UnsavedNotice from '../UnsavedNotice.js';
import BreachNotices, { whyNotFiled } from './BreachNotices.js';
import EmailRegulator from './EmailRegulator.js';
import IncidentStep from './IncidentStep.js';
import OtherChannel from './OtherChannel.js';
import PremisesStep from './PremisesStep.js';
import WhatToReport from './WhatToReport.js';

const styles = StyleSheet.create({
  footer: { maxHeight: 240 },
  footerContent: { gap: 8 },
});

const UNLINKED = { reason: 'breach.notFiled.draftOnly' };

/** Without `onFiled` it is for someone who cannot file, and ends in an e-mail. */
export default observer(function BreachForm({ onFiled }) {
  const navigation = useNavigation();
  const { server, session } = useStores();
  const { account, accountStores, breachDraft: draft } = session;
  const notFiled = onFiled ? whyNotFiled(draft, server, navigation) : UNLINKED;

  return (
    <FormBody
      blockedBy={
        onFiled && server.unreachable && t('breach.form.needsConnection')
      }
      footer={
        !onFiled && (
          <ScrollView
            contentContainerStyle={styles.footerContent}
            style={styles.footer}
          >
            <EmailRegulator look="solid" />
          </ScrollView>
        )
      }
      form={draft.form}
      onDone={onFiled}
      submitTitle={t('common.submitReport')}
    >
      <UnsavedNotice draft={draft} />
      <BreachNotices draft={draft} notFiled={notFiled} />
      <WhatToReport />
      <PremisesStep draft={draft} links={accountStores?.links.linked ?? []} />
      {onFiled && notFiled && (
        <Panel title={t('breach.otherChannel.cannotFile')}>
          <OtherChannel />
        </Panel>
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
          hint={
            onFiled &&
            t('breach.form.confirmationGoesTo', {
              email: emailAsTyped(account.email),
            })
          }
          label={t('breach.form.contact')}
          name="contact"
        />
      </Panel>
      <DiscardButton draft={draft} />
    </FormBody>
  );
});
