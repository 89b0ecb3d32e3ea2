import { observer } from 'mobx-react';
import { useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Filter, { YES_OR_NO } from '../../common/Filter.js';
import {
  CATEGORIES,
  KINDS,
  OUTCOMES,
  PRIORITIES,
  STATUSES,
} from '../../labels.js';

const FILTERS = {
  kind: { label: 'Kind', options: KINDS },
  category: { label: 'Category', options: CATEGORIES },
  priority: { label: 'Priority', options: PRIORITIES },
  status: { label: 'Status', options: STATUSES },
  outcome: { label: 'Outcome', options: OUTCOMES },
  county: { label: 'County', whole: true },
  assignee: { label: 'Assignee', whole: true },
  caseNumber: { label: 'Case number', whole: true },
  from: { label: 'Received from', type: 'date' },
  to: { label: 'Received until', type: 'date' },
  late: { label: 'Filed late', options: YES_OR_NO },
  hold: { label: 'On hold', options: YES_OR_NO },
  trial: { label: 'Made in a trial', options: YES_OR_NO },
};

export default observer(function QueueFilters() {
  const { clearFilters, filter, list } = useStores().queue;
  const { businessName } = list.filters;
  return (
    <div aria-label="Filters" className="filters" role="group">
      {Object.entries(FILTERS).map(([name, props]) => (
        <Filter
          key={name}
          list={list}
          name={name}
          onChange={filter}
          {...props}
        />
      ))}
      <Button onClick={clearFilters}>Clear filters</Button>
      {businessName && (
        <Button
          icon="close"
          look="wide"
          onClick={() => filter({ businessId: '', businessName: '' })}
        >
          Only at {businessName}
        </Button>
      )}
    </div>
  );
});
