import { observer } from 'mobx-react';
import { useStores } from '../../src/shared.js';
import Loaded from '../common/Loaded.js';
import QueueTable from '../components/queue/QueueTable.js';
import QueueTools from '../components/queue/QueueTools.js';
import SelectionBar from '../components/queue/SelectionBar.js';
import ReportPane from '../components/report/ReportPane.js';

export default observer(function QueueScreen() {
  const { current, list } = useStores().queue;
  return (
    <div className="panes">
      <section aria-label="Reports" className="pane queue">
        <QueueTools />
        <div className="scrolls">
          <Loaded from={list} rows={6} what="the reports">
            {() => <QueueTable />}
          </Loaded>
        </div>
        <SelectionBar />
      </section>
      {current ? (
        <ReportPane key={current.id} which={current} />
      ) : (
        <p className="pane blank">No report is open.</p>
      )}
    </div>
  );
});
