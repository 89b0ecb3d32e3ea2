import { observer } from 'mobx-react';
import { formatNumber } from '../../src/shared.js';
import Button from './Button.js';

/** Which rows of a ListStore are shown, and the way to the others. */
export default observer(function Pager({ list }) {
  const { items, lastPage, page, pageSize, total, turnTo, value } = list;
  const before = ((value?.page ?? 1) - 1) * pageSize;
  const [first, last] = [before + 1, before + items.length].map(formatNumber);
  const range = total ? `${first}–${last} of ${formatNumber(total)}` : 'None';
  return (
    <div className="pager">
      <span role="status">{value ? range : ''}</span>
      <Button
        disabled={page <= 1}
        icon="chevron-left"
        label="Previous page"
        look="quiet"
        onClick={() => turnTo(page - 1)}
      />
      <Button
        disabled={page >= lastPage}
        icon="chevron-right"
        label="Next page"
        look="quiet"
        onClick={() => turnTo(page + 1)}
      />
    </div>
  );
});
