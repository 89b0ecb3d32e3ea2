import { observer } from 'mobx-react';
import { reopenSchema } from '../../../../rules/review.js';
import { validate } from '../../../../rules/validate.js';
import { FormTextInput } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { FormButton } from '../../common/FormDialog.js';
import { CATEGORIES, OUTCOMES, STATUSES } from '../../labels.js';
import ChangeButton from '../changes/ChangeButton.js';
import PriorityMark from '../PriorityMark.js';
import ReleaseButton from '../release/ReleaseButton.js';
import { MissedEvents } from './History.js';

const none = <span className="muted">None</span>;

const ReopenButton = ({ report }) => (
  <FormButton
    form={{
      check: (values) => validate(reopenSchema, values),
      children: (
        <>
          <MissedEvents report={report} />
          <FormTextInput
            hint="It goes in the history. The reporter does not see it."
            label="Reason"
            name="reason"
            submits
          />
        </>
      ),
      initial: { reason: '' },
      send: ({ reason }) => report.reopen(reason),
      submitTitle: 'Reopen',
      title: `Reopen ${report.subject}`,
    }}
    icon="replay"
  >
    Reopen
  </FormButton>
);

export default observer(function ReportHeader({ report }) {
  const { record } = report;
  const { assignee, caseNumber, outcome, refCode } = record;
  const isClosed = record.status === 'closed';

  const property = (name, label, value, props) => (
    <ChangeButton
      look={`property of-${name}`}
      name={name}
      target={report}
      {...props}
    >
      <small>{label}</small>
      <span>{value ?? none}</span>
    </ChangeButton>
  );

  return (
    <header>
      <div className="line">
        <h2>
          <span>{`${CATEGORIES[record.category]} `}</span>
          <span className="code" translate="no">
            {refCode}
          </span>
        </h2>
        <ReleaseButton
          icon="ios-share"
          label="Release copy"
          reports={[record]}
        />
        <Button
          disabled={report.isLoadingPhotos}
          icon="print"
          label="Print case file"
          onClick={() => report.print()}
        />
        {isClosed && <ReopenButton report={report} />}
        {!outcome && (
          <ChangeButton
            icon="task-alt"
            look="solid"
            name="outcome"
            shortcut="c"
            target={report}
          >
            {isClosed ? 'Give outcome' : 'Close'}
            <kbd aria-hidden>c</kbd>
          </ChangeButton>
        )}
      </div>
      <div className="properties">
        {property(
          'status',
          outcome ? 'Closed as' : 'Status',
          OUTCOMES[outcome] ?? STATUSES[record.status],
          { disabled: isClosed, shortcut: 's' },
        )}
        {property(
          'priority',
          'Priority',
          <PriorityMark priority={record.priority} />,
          { shortcut: 'p' },
        )}
        {property('hold', 'Hold', record.hold ? 'On hold' : null)}
        {property('assignee', 'Assignee', assignee, {
          initial: assignee ?? '',
          shortcut: 'a',
        })}
        {property('caseNumber', 'Case number', caseNumber, {
          initial: caseNumber ?? '',
        })}
      </div>
    </header>
  );
});
