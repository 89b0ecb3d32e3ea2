import { observer } from 'mobx-react';
import { formatNumber, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import VIEWS from '../../stores/queueViews.js';

export default observer(function ViewTabs() {
  const { counts, queue } = useStores();
  return (
    <div aria-label="Lists" className="tabs" role="group">
      {Object.entries(VIEWS).map(([view, { count, title }]) => (
        <Button
          aria-pressed={view === queue.view}
          key={view}
          look="quiet"
          onClick={() => queue.filter({ view })}
        >
          {title}{' '}
          {count && counts.value && <b>{formatNumber(count(counts.value))}</b>}
        </Button>
      ))}
    </div>
  );
});
