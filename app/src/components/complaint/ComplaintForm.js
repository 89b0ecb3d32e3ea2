import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useLayoutEffect, useState } from 'react';
import { COMPLAINT_CATEGORIES } from '../../../../rules/complaints.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import FormChoice from '../../common/form/FormChoice.js';
import { useForm } from '../../common/form/formContext.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import DescriptionInput from '../DescriptionInput.js';
import DiscardButton from '../DiscardButton.js';
import IncidentTimeInput from '../IncidentTimeInput.js';
import HotlineNotice from '../safety/HotlineNotice.js';
import SafetyCard from '../safety/SafetyCard.js';
import TrialNotice from '../TrialNotice.js';
import PhotoStep from './PhotoStep.js';
import PlaceStep from './PlaceStep.js';
import ReporterStep from './ReporterStep.js';
import ReportForm from './ReportForm.js';

const options = () =>
  COMPLAINT_CATEGORIES.map((value) => ({
    title: t(`terms.categories.${value}`),
    value,
  }));

const CategoryStep = observer(function CategoryStep() {
  const isTrafficking = useForm().form.values.category === 'human_trafficking';
  return (
    <>
      <FormChoice
        label={t('complaint.steps.category')}
        labeledAbove
        name="category"
        options={options()}
      />
      {isTrafficking && <HotlineNotice live />}
    </>
  );
});

/** Opens the draft on a place, and asks first if it holds a report on another. */
function OtherPlaceQuestion({ business, draft, placeName }) {
  const [isAsking, setAsking] = useState(false);
  useLayoutEffect(() => {
    setAsking(!draft.begin({ business, placeName }));
  }, [business, draft, placeName]);

  function startOver() {
    draft.discard();
    draft.begin({ business, placeName });
    setAsking(false);
  }

  if (!isAsking) return null;
  return (
    <ConfirmDialog
      no={t('complaint.unfinished.no')}
      onNo={() => setAsking(false)}
      onYes={startOver}
      text={
        draft.placeName
          ? t('complaint.unfinished.about', { place: draft.placeName })
          : t('complaint.unfinished.noPlace')
      }
      title={t('complaint.unfinished.title')}
      yes={t('complaint.unfinished.yes')}
    />
  );
}

/** The draft, about a `business`, a typed `placeName` or neither. */
export default observer(function ComplaintForm(place) {
  const navigation = useNavigation();
  const { draft } = useStores().complaints;
  const { business, placeAddress, typesPlace } = draft.form.values;
  return (
    <ReportForm
      draft={draft}
      onDone={(id) => navigation.popTo('ComplaintReceipt', { id })}
      submitTitle={t('common.submitReport')}
    >
      <SafetyCard onAsk={() => navigation.navigate('Safety')} />
      <Panel step={1} title={t('complaint.steps.place')}>
        <PlaceStep
          draft={draft}
          onFindBusiness={() => navigation.navigate('ChooseBusiness')}
        />
      </Panel>
      <Panel step={2} title={t('complaint.steps.category')}>
        <CategoryStep />
      </Panel>
      <TrialNotice />
      <Panel step={3} title={t('complaint.steps.time')}>
        <IncidentTimeInput
          address={typesPlace ? placeAddress : undefined}
          county={business?.county}
          note={t('complaint.timeNote')}
        />
      </Panel>
      <Panel step={4} title={t('complaint.steps.description')}>
        <DescriptionInput placeholder={t('complaint.descriptionPlaceholder')} />
      </Panel>
      <Panel step={5} title={t('complaint.steps.photos')}>
        <PhotoStep photos={draft.photos} />
      </Panel>
      <Panel step={6} title={t('complaint.steps.reporter')}>
        <ReporterStep draft={draft} />
      </Panel>
      <DiscardButton draft={draft} />
      <OtherPlaceQuestion {...place} draft={draft} />
    </ReportForm>
  );
});
