import { observer } from 'mobx-react';
import { displayName } from '../../../../rules/licensedNames.js';
import BodyText from '../../common/BodyText.js';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import FormTextInput, {
  CODE_KEYBOARD,
} from '../../common/form/FormTextInput.js';
import Notice from '../../common/Notice.js';
import Panel from '../../common/Panel.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import TrialNotice from '../TrialNotice.js';
import UnsavedNotice from '../UnsavedNotice.js';
import AgencyMessages from './AgencyMessages.js';

export default observer(function AddendumForm({ onDone, reportId }) {
  const { breachReports } = useStores().session.accountStores;
  const draft = breachReports.addenda.draftFor(reportId);
  const { form } = draft;
  const report = breachReports.recordOf(reportId).value;

  return (
    <FormBody
      form={form}
      onDone={onDone}
      submitTitle={t('breach.addendum.submit')}
    >
      {form.failure?.code === 'id_reused' ? (
        <Notice text={t('breach.addendum.alreadyFiled')} tone="bad" />
      ) : (
        <FailureNotice />
      )}
      <UnsavedNotice draft={draft} />
      <TrialNotice trial={report?.trial} />
      {report?.awaitsAnswer && <AgencyMessages report={report} />}
      <Panel
        title={report && `${report.refCode} · ${displayName(report.tradeName)}`}
      >
        <BodyText kind="note">{t('breach.addendum.intro')}</BodyText>
        <FormTextInput
          {...CODE_KEYBOARD}
          hint={t('breach.addendum.noCaseNumber')}
          label={t('breach.facts.policeCaseNo')}
          name="policeCaseNo"
          next="text"
        />
        <FormTextInput
          label={t('breach.addendum.text')}
          multiline
          name="text"
          placeholder={t('breach.addendum.placeholder')}
        />
      </Panel>
    </FormBody>
  );
});
