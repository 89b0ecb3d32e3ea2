import { observer } from 'mobx-react';
import FormTextInput from '../common/form/FormTextInput.js';
import Page from '../common/Page.js';
import Panel from '../common/Panel.js';
import PhotoStep from '../components/complaint/PhotoStep.js';
import ReportForm from '../components/complaint/ReportForm.js';
import MessageBubble from '../components/followUp/MessageBubble.js';
import { MissingReport } from '../components/reports/WithReport.js';
import ExitButton from '../components/safety/ExitButton.js';
import { t } from '../i18n.js';
import { useStores } from '../stores/context.js';

export default observer(function AddToReportScreen({ navigation, route }) {
  const { complaints } = useStores();
  const { reportId } = route.params;
  if (!complaints.saved.byId.has(reportId)) return <MissingReport />;
  const draft = complaints.additions.for(reportId);
  const last = complaints.filed.messages.get(reportId)?.at(-1);

  return (
    <Page action={<ExitButton />} title={t('followUp.addition.title')}>
      <ReportForm
        draft={draft}
        onDone={() => navigation.goBack()}
        submitTitle={t('followUp.addition.send')}
      >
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
          <PhotoStep photos={draft.photos} />
        </Panel>
      </ReportForm>
    </Page>
  );
});
