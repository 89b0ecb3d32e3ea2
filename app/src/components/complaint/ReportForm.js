import { observer } from 'mobx-react';
import FailureNotice from '../../common/form/FailureNotice.js';
import FormBody from '../../common/form/FormBody.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';
import { useStores } from '../../stores/context.js';
import LeaveGuard from '../safety/LeaveGuard.js';
import UnsavedNotice from '../UnsavedNotice.js';

// The most that an app can ask of a keyboard that learns words.
const UNLEARNED = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/** The frame of a report's form or an addition's, which says what is not being saved. Takes FormBody's props. */
export default observer(function ReportForm({ children, draft, ...props }) {
  const { storage } = useStores();
  const { busy, reopenedNote } = draft.photos;
  return (
    <>
      {storage.keepsNothing && (
        <Notice
          icon="phonelink-erase"
          live
          text={t('safety.keepNothing.isOn')}
        />
      )}
      <FormBody
        blockedBy={busy && t('complaint.addingPhoto')}
        form={draft.form}
        inputProps={storage.keepsNothing ? UNLEARNED : undefined}
        {...props}
      >
        <FailureNotice />
        <UnsavedNotice draft={draft} />
        {draft.form.values.replaces && (
          <Notice icon="edit-note" text={t('complaint.editing')} />
        )}
        {reopenedNote && <Notice live text={t(reopenedNote)} />}
        {children}
      </FormBody>
      <LeaveGuard
        question="draft"
        wouldLose={() => storage.keepsNothing && draft.started}
      />
    </>
  );
});
