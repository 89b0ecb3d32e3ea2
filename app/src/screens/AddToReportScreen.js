import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import FailureNotice from '../common/form/FailureNotice.js';
import FormBody from '../common/form/FormBody.js';
import FormTextInput from '../common/form/FormTextInput.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import PhotoStep from '../components/complaint/PhotoStep.js';
import UnsavedGuard from '../components/complaint/UnsavedGuard.js';
import MessageBubble from '../components/followUp/MessageBubble.js';
import MissingReport from '../components/followUp/MissingReport.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default observer(function AddToReportScreen({ navigation, route }) {
  const { myReports } = useStores();
  const [draft] = useState(() => myReports.newAddition(route.params));
  const last = myReports.updates.messages.get(route.params.reportId)?.at(-1);
  useEffect(() => draft?.open(), [draft]);
  if (!draft) return <MissingReport />;

  return (
    <Page action={<ExitButton />} title={t('followUp.addition.title')}>
      <FormBody
        blockedBy={draft.picks.busy && t('complaint.addingPhoto')}
        form={draft.form}
        onDone={() => navigation.goBack()}
        submitTitle={t('followUp.addition.send')}
      >
        <FailureNotice />
        <Panel>
          {last?.from === 'agency' && <MessageBubble {...last} />}
          <FormTextInput
            hint={t('followUp.addition.hint')}
            label={t('followUp.addition.label')}
            multiline
            name="text"
          />
        </Panel>
        <Panel title={t('complaint.steps.photos')}>
          <PhotoStep picks={draft.picks} />
        </Panel>
      </FormBody>
      <UnsavedGuard draft={draft} />
    </Page>
  );
});
