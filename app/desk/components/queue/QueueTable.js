import { observer } from 'mobx-react';
import { Outcome, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Table from '../../common/Table.js';
import QueueRow from './QueueRow.js';

const COLUMNS = [
  'Priority',
  'Code',
  'Category',
  'Place',
  'Report',
  'Assignee',
  'County',
  'Age',
];

const Empty = observer(function Empty() {
  const { queue, summary } = useStores();
  const { clearFilters, filterCount, list } = queue;
  const { businessId, q } = list.filters;
  if (!businessId && !q && filterCount === 0) {
    return (
      <Outcome
        icon="task-alt"
        text="New reports appear here within a minute."
        title="Nothing is waiting here"
      />
    );
  }
  const advice = summary.value?.counties.length
    ? 'Try fewer words or filters. A supervisor can search the other counties.'
    : 'Try fewer words or filters.';
  const [title, text] = list.value.erased
    ? ['That report was erased', 'It was closed, and a purge has removed it.']
    : ['No reports match', advice];
  return (
    <Outcome icon="search-off" text={text} title={title}>
      <Button onClick={clearFilters}>Show all open reports</Button>
    </Outcome>
  );
});

export default observer(function QueueTable() {
  const { queue, selection } = useStores();
  const { items } = queue.list;
  if (items.length === 0) return <Empty />;

  const singles = items.filter(({ groupSize }) => !groupSize);
  const isTicked = ({ id }) => selection.rows.has(id);

  function tickAll({ target: { checked } }) {
    if (selection.isAll) selection.clear();
    else selection.set(singles, checked);
  }

  const tick = (
    <input
      aria-label="Tick all on this page"
      checked={
        selection.isAll || (singles.length > 0 && singles.every(isTicked))
      }
      onChange={tickAll}
      type="checkbox"
    />
  );
  return (
    <Table className="rows" columns={[tick, ...COLUMNS]} label="Reports">
      {items.map((row) => (
        <QueueRow
          isOpen={row.id === queue.current?.id}
          key={row.id}
          row={row}
        />
      ))}
    </Table>
  );
});
