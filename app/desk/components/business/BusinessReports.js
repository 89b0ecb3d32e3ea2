import { observer } from 'mobx-react';
import { useState } from 'react';
import { formatDay, joined, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Loaded from '../../common/Loaded.js';
import Pager from '../../common/Pager.js';
import Section from '../../common/Section.js';
import { counted } from '../../labels.js';
import ListStore from '../../stores/ListStore.js';
import ReportLine from './ReportLine.js';

const nightsOf = (reports) => [...new Set(reports.map(({ night }) => night))];

function summaryOf({ items, reportTotal, total }) {
  const fights = nightsOf(items.filter((one) => one.unreportedFight)).length;
  const where = total > items.length ? ' on this page' : '';
  return joined(
    [
      counted(reportTotal, 'report'),
      fights > 0 &&
        `${counted(fights, 'night')}${where} with a fight that the holder did not report`,
    ],
    ' · ',
  );
}

/** A business's reports of both kinds, night by night, the latest first. */
export default observer(function BusinessReports({
  business: { id, tradeName },
}) {
  const { api, queue } = useStores();
  const [list] = useState(
    () => new ListStore((query) => api.reportsAt(id, query)),
  );
  return (
    <Section
      actions={
        <Button look="link" onClick={() => queue.showBusiness(id, tradeName)}>
          Work these in the queue
        </Button>
      }
      title="Reports"
    >
      <Loaded from={list} what="the reports">
        {(found) => (
          <>
            <p>{summaryOf(found)}</p>
            {nightsOf(found.items)
              .reverse()
              .map((night) => (
                <div key={night}>
                  <h4 className="night">{`Night of ${formatDay(night)}`}</h4>
                  <ul className="report-lines">
                    {found.items
                      .filter((report) => report.night === night)
                      .map((report) => (
                        <ReportLine key={report.id} report={report} />
                      ))}
                  </ul>
                </div>
              ))}
          </>
        )}
      </Loaded>
      {list.lastPage > 1 && <Pager list={list} />}
    </Section>
  );
});
