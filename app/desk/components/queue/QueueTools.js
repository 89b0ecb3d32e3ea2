import { observer } from 'mobx-react';
import { useState } from 'react';
import { useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Filter from '../../common/Filter.js';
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

export default observer(function QueueTools() {
  const { queue } = useStores();
  const { filterCount, list } = queue;
  const [hasFilters, setHasFilters] = useState(filterCount > 0);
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
          aria-expanded={hasFilters}
          icon="filter-list"
          onClick={() => setHasFilters(!hasFilters)}
        >
          Filters{' '}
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
          onClick={() => queue.step(-1)}
          shortcut="k"
        />
        <Button
          icon="keyboard-arrow-down"
          label="Next report"
          onClick={() => queue.step(1)}
          shortcut="j"
        />
      </div>
      {hasFilters && <QueueFilters />}
    </>
  );
});
