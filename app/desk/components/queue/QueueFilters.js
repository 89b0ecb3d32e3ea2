import { observer } from 'mobx-react';
import { formatDay, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Filter, { YES_OR_NO } from '../../common/Filter.js';
import {
  CATEGORIES,
  KINDS,
  OUTCOMES,
  PRIORITIES,
  STATUSES,
} from '../../labels.js';
import { withoutBlanks } from '../../stores/ListStore.js';
import CountyFilter from '../CountyFilter.js';

const FILTERS = {
  kind: { label: 'Kind', options: KINDS },
  category: { label: 'Category', options: CATEGORIES },
  priority: { label: 'Priority', options: PRIORITIES },
  status: { label: 'Status', options: STATUSES },
  outcome: { label: 'Outcome', options: OUTCOMES },
  assignee: { label: 'Assignee', whole: true },
  caseNumber: { label: 'Case number', whole: true },
  from: { label: 'Received from', type: 'date' },
  to: { label: 'Received until', type: 'date' },
  late: { label: 'Filed late', options: YES_OR_NO },
  hold: { label: 'On hold', options: YES_OR_NO },
  trial: { label: 'Made in a trial', options: YES_OR_NO },
};

const ALL_FILTERS = {
  q: { label: 'Search' },
  businessName: { label: 'Business' },
  night: { label: 'Night of', type: 'date' },
  county: { label: 'County' },
  ...FILTERS,
};

/** `[label, value]` for each of the queue's filters that is set. */
export function filterFacts(filters) {
  const set = withoutBlanks(filters);
  return Object.entries(ALL_FILTERS)
    .filter(([name]) => name in set)
    .map(([name, { label, options, type }]) => [
      label,
      type === 'date'
        ? formatDay(set[name])
        : (options?.[set[name]] ?? set[name]),
    ]);
}

export default observer(function QueueFilters() {
  const { clearFilters, filter, list } = useStores().queue;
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
      <CountyFilter list={list} />
      <Button onClick={clearFilters}>Clear filters</Button>
    </div>
  );
});
