import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import DescriptionInput from '../DescriptionInput.js';
import IncidentTimeInput from '../IncidentTimeInput.js';
import SafetyCard from '../safety/SafetyCard.js';
import TrialNotice from '../TrialNotice.js';
import CategoryStep from './CategoryStep.js';
import PhotoStep from './PhotoStep.js';
import PlaceStep from './PlaceStep.js';
import ReporterStep from './ReporterStep.js';

/** Children go below the last step. */
export default observer(function ComplaintForm({ children, draft, mendId }) {
  const navigation = useNavigation();
  const { form, photos, reopenedNote } = draft;
  const { business, placeAddress, typesPlace } = form.values;
  return (
    <FormBody
      blockedBy={photos.busy && t('complaint.addingPhoto')}
      form={form}
      onDone={(id) => navigation.popTo('ComplaintReceipt', { id })}
      submitTitle={t('common.submitReport')}
    >
      <FailureNotice />
      {reopenedNote && <Notice live text={t(reopenedNote)} />}
      <SafetyCard onAsk={() => navigation.navigate('Safety')} />
      <Panel step={1} title={t('complaint.steps.place')}>
        <PlaceStep
          draft={draft}
          onFindBusiness={() =>
            navigation.navigate('ChooseBusiness', { mendId })
          }
        />
      </Panel>
      <TrialNotice />
      <Panel step={2} title={t('complaint.steps.category')}>
        <CategoryStep />
      </Panel>
      <Panel step={3} title={t('complaint.steps.time')}>
        <IncidentTimeInput
          address={typesPlace ? placeAddress : undefined}
          county={business?.county}
        />
      </Panel>
      <Panel step={4} title={t('complaint.steps.description')}>
        <DescriptionInput placeholder={t('complaint.descriptionPlaceholder')} />
      </Panel>
      <Panel step={5} title={t('complaint.steps.photos')}>
        <PhotoStep picks={photos} />
      </Panel>
      <Panel step={6} title={t('complaint.steps.reporter')}>
        <ReporterStep />
      </Panel>
      {children}
    </FormBody>
  );
});
