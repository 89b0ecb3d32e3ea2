import { observer } from 'mobx-react';
import { Notice, useForm, useStores } from '../../../src/shared.js';
import { DialogButton } from '../../common/Dialog.js';
import FormDialog from '../../common/FormDialog.js';
import { Facts } from '../../common/Section.js';
import { TABS } from '../../stores/QueueStore.js';
import { filterFacts } from '../queue/QueueFilters.js';
import { MissedEvents } from '../report/History.js';
import * as fields from './changeFields.js';

/** For each field of a report, its dialog. The subject follows the `title`. */
const DIALOGS = {
  assignee: {
    Field: fields.AssigneeField,
    submitTitle: 'Save',
    title: 'Assign',
  },
  businessId: { Field: fields.BusinessField, title: 'Business of' },
  caseNumber: {
    Field: fields.CaseNumberField,
    submitTitle: 'Save',
    title: 'Case number of',
  },
  hold: {
    Field: fields.HoldField,
    text: 'A purge never erases a report that is on hold.',
    title: 'Hold for',
  },
  outcome: {
    Field: fields.OutcomeField,
    text: 'The reporter sees the outcome. For spam, they see only that it is closed.',
    title: 'Close',
  },
  priority: { Field: fields.PriorityField, title: 'Priority of' },
  status: {
    Field: fields.StatusField,
    text: 'The reporter sees the status, and it only moves forward.',
    title: 'Status of',
  },
};

/** Which reports "all" means. */
const AllMatching = observer(function AllMatching() {
  const { list, tab } = useStores().queue;
  const { submitting } = useForm().form;
  return (
    <>
      <Facts facts={[['Tab', TABS[tab].title], ...filterFacts(list.filters)]} />
      {submitting && (
        <Notice live text="Changing them. Thousands can take a minute." />
      )}
    </>
  );
});

const ChangeDialog = observer(function ChangeDialog({
  initial = '',
  name,
  onClose,
  target,
}) {
  const { Field, title, ...dialog } = DIALOGS[name];
  return (
    <FormDialog
      {...dialog}
      initial={{ [name]: initial }}
      onClose={onClose}
      send={(values) => target.change(values)}
      title={`${title} ${target.subject}`}
    >
      {target.isAll && <AllMatching />}
      {target.history && <MissedEvents report={target} />}
      <Field name={name} reports={target.reports} />
    </FormDialog>
  );
});

/**
 * Opens the dialog that changes one field of `target`, a ReportStore or the
 * SelectionStore. `initial` is a text field's present value.
 */
export default function ChangeButton({ initial, name, target, ...button }) {
  return (
    <DialogButton
      dialog={(onClose) => (
        <ChangeDialog {...{ initial, name, onClose, target }} />
      )}
      {...button}
    />
  );
}
