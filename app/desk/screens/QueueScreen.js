import { observer } from 'mobx-react';
import { Notice, useStores } from '../../src/shared.js';
import Loaded from '../common/Loaded.js';
import Pager from '../common/Pager.js';
import useLoaded from '../common/useLoaded.js';
import QueueTable from '../components/queue/QueueTable.js';
import QueueTools from '../components/queue/QueueTools.js';
import SelectionBar from '../components/queue/SelectionBar.js';
import ViewTabs from '../components/queue/ViewTabs.js';
import ReportPane from '../components/report/ReportPane.js';

export default observer(function QueueScreen() {
  const { queue, selection } = useStores();
  const list = useLoaded(queue.list);
  const { current } = queue;
  return (
    <div className="panes">
      <section aria-label="Reports" className="pane queue">
        <QueueTools />
        <div className="strip">
          <ViewTabs />
          <Pager list={list} />
        </div>
        <div className="scrolls">
          <Loaded from={list.result} rows={6} what="the reports">
            {() => <QueueTable />}
          </Loaded>
        </div>
        {selection.refusal && <Notice {...selection.refusal} tone="bad" />}
        {selection.rows.size > 0 && <SelectionBar />}
      </section>
      {current ? (
        <ReportPane key={current.id} which={current} />
      ) : (
        <p className="pane blank">No report is open.</p>
      )}
    </div>
  );
});
