import { observer } from 'mobx-react';
import { useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { counted } from '../../labels.js';
import ChangeButton from '../changes/ChangeButton.js';

const TITLES = {
  outcome: 'Close',
  status: 'Status',
  priority: 'Priority',
  assignee: 'Assign',
  caseNumber: 'Case number',
  duplicateOf: 'Duplicate of',
  businessId: 'Business',
  hold: 'Hold',
};

export default observer(function SelectionBar() {
  const { change, clear, kinds, rows } = useStores().selection;
  return (
    <div aria-label="Ticked reports" className="selection" role="group">
      <strong role="status">{rows.size} ticked</strong>
      {Object.entries(TITLES).map(([name, title]) => (
        <ChangeButton
          // A report is a duplicate only of one of its own kind.
          disabled={name === 'duplicateOf' && kinds.length > 1}
          key={name}
          look={name === 'outcome' ? 'solid' : ''}
          name={name}
          reports={[...rows.values()]}
          send={change}
          subject={counted(rows.size, 'report')}
        >
          {title}
        </ChangeButton>
      ))}
      <Button icon="close" label="Untick all" look="quiet" onClick={clear} />
    </div>
  );
});
