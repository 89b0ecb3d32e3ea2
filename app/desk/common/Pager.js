import { observer } from 'mobx-react';
import { PAGE_SIZE } from '../../../rules/businesses.js';
import { formatNumber } from '../../src/shared.js';
import Button from './Button.js';

/** Which rows of a ListStore are shown, and the way to the others. */
export default observer(function Pager({ list }) {
  const { items, lastPage, page, result, total, turnTo } = list;
  const before = ((result.value?.page ?? 1) - 1) * PAGE_SIZE;
  const [first, last] = [before + 1, before + items.length].map(formatNumber);
  const range = total ? `${first}–${last} of ${formatNumber(total)}` : 'None';
  return (
    <div className="pager">
      <span role="status">{result.value && !result.error && range}</span>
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
