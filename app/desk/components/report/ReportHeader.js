import { observer } from 'mobx-react';
import { print } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { CATEGORIES, OUTCOMES, STATUSES } from '../../labels.js';
import ChangeButton from '../changes/ChangeButton.js';
import PriorityMark from '../PriorityMark.js';
import ReopenButton from './ReopenButton.js';

const none = <span className="muted">None</span>;

export default observer(function ReportHeader({ report }) {
  const { original, record } = report.file.value;
  const { assignee, caseNumber, duplicateOf, outcome, refCode } = record;
  const isClosed = record.status === 'closed';
  const target = {
    reports: [record],
    send: (fields) => report.change(record, fields),
    subject: refCode,
  };
  const originalCode = original?.refCode ?? duplicateOf;

  const property = (name, label, value, props) => (
    <ChangeButton {...target} look="property" name={name} {...props}>
      <small>{label}</small> <span>{value ?? none}</span>
    </ChangeButton>
  );

  return (
    <header>
      <div className="line">
        <h2>
          {CATEGORIES[record.category]} <span className="code">{refCode}</span>
        </h2>
        <Button
          disabled={report.isLoadingPhotos}
          icon="print"
          label="Print case file"
          onClick={print}
        />
        {isClosed && <ReopenButton record={record} report={report} />}
        {!outcome && (
          <ChangeButton
            {...target}
            icon="task-alt"
            look="solid"
            name="outcome"
            shortcut="c"
          >
            {isClosed ? 'Give outcome' : 'Close'} <kbd aria-hidden>c</kbd>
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
        {property('assignee', 'Assignee', assignee, {
          initial: assignee ?? '',
          shortcut: 'a',
        })}
        {property('caseNumber', 'Case number', caseNumber, {
          initial: caseNumber ?? '',
        })}
        {property('duplicateOf', 'Duplicate of', originalCode, {
          initial: originalCode ?? '',
        })}
        {property('hold', 'Hold', record.hold ? 'On hold' : null)}
      </div>
    </header>
  );
});
