import { observer } from 'mobx-react';
import { formatNumber, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import ChangeButton from '../changes/ChangeButton.js';
import ReleaseButton from '../release/ReleaseButton.js';

const TITLES = {
  outcome: 'Close',
  status: 'Status',
  priority: 'Priority',
  assignee: 'Assign',
  caseNumber: 'Case number',
  businessId: 'Business',
  hold: 'Hold',
};

export default observer(function SelectionBar() {
  const { queue, selection } = useStores();
  const { count, isAll, reports } = selection;
  if (count === 0) return null;

  // A breach report belongs to its permit's business.
  const canMove = !isAll && reports.every(({ kind }) => kind === 'complaint');
  const hasMore = !isAll && queue.list.isCurrent && queue.reportTotal > count;
  return (
    <div aria-label="Ticked reports" className="selection" role="group">
      <div className="line">
        <strong role="status">
          {isAll
            ? `All ${formatNumber(count)} that match`
            : `${formatNumber(count)} ticked`}
        </strong>
        {hasMore && (
          <Button look="link" onClick={selection.selectAll}>
            {`Select all ${formatNumber(queue.reportTotal)} that match`}
          </Button>
        )}
        <Button
          icon="close"
          label="Untick all"
          look="quiet"
          onClick={selection.clear}
        />
      </div>
      <div className="line wraps">
        {Object.entries(TITLES)
          .filter(([name]) => name !== 'businessId' || canMove)
          .map(([name, title]) => (
            <ChangeButton
              key={name}
              look={name === 'outcome' ? 'solid' : ''}
              name={name}
              target={selection}
            >
              {title}
            </ChangeButton>
          ))}
        {!isAll && (
          <ReleaseButton reports={reports}>Release copy</ReleaseButton>
        )}
      </div>
    </div>
  );
});
