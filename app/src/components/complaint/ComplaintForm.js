import { observer } from 'mobx-react';
import { View } from 'react-native';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import DescriptionInput from '../DescriptionInput.js';
import DiscardButton from '../DiscardButton.js';
import IncidentTimeInput from '../IncidentTimeInput.js';
import TrialNotice from '../TrialNotice.js';
import CategoryStep from './CategoryStep.js';
import PhotoStep from './PhotoStep.js';
import PlaceStep from './PlaceStep.js';
import ReporterStep from './ReporterStep.js';

export default observer(function ComplaintForm({
  draft,
  onFiled,
  onFindBusiness,
  repairing,
}) {
  const { form } = draft;
  return (
    <FormBody
      blockedBy={draft.waitingFor.photo && 'Adding your photo…'}
      form={form}
      onDone={onFiled}
      submitTitle="Submit report"
    >
      <View>
        <FailureNotice />
        <Notice
          icon="emergency"
          title="In an emergency, call 911"
          tone="urgent"
        />
        <TrialNotice />
      </View>
      <Panel step={1} title="Where did it happen?">
        <PlaceStep draft={draft} onFindBusiness={onFindBusiness} />
      </Panel>
      <Panel step={2} title="What happened?">
        <CategoryStep />
      </Panel>
      <Panel step={3} title="When?">
        <IncidentTimeInput county={form.values.business?.county} />
      </Panel>
      <Panel step={4} title="What did you see?">
        <DescriptionInput placeholder="Who was involved, what they did, and where in the building" />
      </Panel>
      <Panel step={5} title="Photos (optional)">
        <PhotoStep draft={draft} />
      </Panel>
      <Panel step={6} title="About you">
        <ReporterStep />
      </Panel>
      {!repairing && <DiscardButton draft={draft} />}
    </FormBody>
  );
});
