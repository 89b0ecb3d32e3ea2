import { observer } from 'mobx-react';
import { useState } from 'react';
import {
  formatDay,
  formatNumber,
  joined,
  useStores,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Filter from '../../common/Filter.js';
import Pager from '../../common/Pager.js';
import { TABS } from '../../stores/QueueStore.js';
import ExportButton from './ExportButton.js';
import QueueFilters from './QueueFilters.js';

const SORTS = {
  priority: 'Most urgent first',
  oldest: 'Oldest first',
  newest: 'Newest first',
};

/** Gives the keys back to the shortcuts. */
function leaveField(event) {
  if (!['Enter', 'Escape'].includes(event.key)) return;
  event.preventDefault();
  event.target.blur();
}

const Tabs = observer(function Tabs() {
  const { queue, summary } = useStores();
  return (
    <div aria-label="Lists" className="tabs" role="group">
      {Object.entries(TABS).map(([tab, { count, title }]) => (
        <Button
          aria-pressed={tab === queue.tab}
          key={tab}
          look="quiet"
          onClick={() => queue.filter({ tab })}
        >
          {title}
          {count && summary.value && (
            <b>{formatNumber(count(summary.value))}</b>
          )}
        </Button>
      ))}
    </div>
  );
});

export default observer(function QueueTools() {
  const { queue } = useStores();
  const { filterCount, list } = queue;
  const { businessName, night } = list.filters;
  const [showsFilters, setShowsFilters] = useState(filterCount > 0);
  return (
    <>
      <div className="tools" role="search">
        <Filter
          aria-keyshortcuts="/"
          label="Search reports"
          labelHidden
          list={list}
          name="q"
          onChange={queue.filter}
          onKeyDown={leaveField}
          placeholder="Search by words or reference code"
          type="search"
        />
        <Button
          aria-expanded={showsFilters}
          icon="filter-list"
          onClick={() => setShowsFilters(!showsFilters)}
        >
          Filters
          {filterCount > 0 && <span className="count">{filterCount}</span>}
        </Button>
        <Filter
          any={null}
          label="Order"
          labelHidden
          list={list}
          name="sort"
          options={SORTS}
        />
        <ExportButton />
        <Button
          icon="keyboard-arrow-up"
          label="Previous report"
          look="keys"
          onClick={() => queue.step(-1)}
          shortcut="k"
        />
        <Button
          icon="keyboard-arrow-down"
          label="Next report"
          look="keys"
          onClick={() => queue.step(1)}
          shortcut="j"
        />
      </div>
      {showsFilters && <QueueFilters />}
      <div className="strip">
        <Tabs />
        {businessName && (
          <Button icon="close" look="chip" onClick={queue.leaveBusiness}>
            {joined([
              `Only at ${businessName}`,
              night && `night of ${formatDay(night)}`,
            ])}
          </Button>
        )}
        <Pager list={list} />
      </div>
    </>
  );
});
