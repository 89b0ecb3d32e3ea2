import Page from '../common/Page.js';
import ConfirmDialog from '../common/ConfirmDialog.js';
import ComplaintForm from '../components/complaint/ComplaintForm.js';
import { useStores } from '../stores/context.js';

export default function ComplaintScreen({ navigation, route }) {
  const { complaints } = useStores();
  const { instead, repairing } = route.params ?? {};
  const draft = complaints.draftFor({ repairing });
  const keepDraft = () => navigation.setParams({ instead: undefined });

  function startOver() {
    draft.discard();
    complaints.begin(instead);
    keepDraft();
  }

  return (
    <Page title="Report a Violation">
      <ComplaintForm
        draft={draft}
        onFiled={(id) => navigation.replace('ComplaintReceipt', { id })}
        onFindBusiness={() =>
          navigation.navigate('ChooseBusiness', { repairing })
        }
        repairing={repairing}
      />
      {instead && (
        <ConfirmDialog
          no="Finish that one"
          onNo={keepDraft}
          onYes={startOver}
          text={`It is about ${draft.placeName}. Starting a new report deletes it.`}
          title="You have an unfinished report"
          yes="Start a new one"
        />
      )}
    </Page>
  );
}
