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
  'County',
  'Age',
];

export default observer(function QueueTable() {
  const { queue, selection } = useStores();
  const { filters, items } = queue.list;

  if (items.length === 0) {
    return filters.q || queue.filterCount > 0 ? (
      <Outcome
        icon="search-off"
        text="Try fewer words or filters."
        title="No reports match"
      >
        <Button onClick={queue.clearFilters}>Show all open reports</Button>
      </Outcome>
    ) : (
      <Outcome
        icon="task-alt"
        text="New reports appear here within a minute."
        title="Nothing is waiting here"
      />
    );
  }

  const tickAll = (
    <input
      aria-label="Tick all on this page"
      checked={items.every(({ id }) => selection.rows.has(id))}
      onChange={({ target }) => selection.set(items, target.checked)}
      type="checkbox"
    />
  );
  return (
    <Table className="rows" columns={[tickAll, ...COLUMNS]} label="Reports">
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
