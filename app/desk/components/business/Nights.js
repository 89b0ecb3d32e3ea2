import { formatDay, joined, Loadable, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Loaded from '../../common/Loaded.js';
import Section from '../../common/Section.js';
import useLoaded from '../../common/useLoaded.js';
import { counted } from '../../labels.js';
import ReportLine from './ReportLine.js';

function summaryOf({ items, total }) {
  const fights = new Set(
    items.filter((one) => one.unreportedFight).map(({ night }) => night),
  );
  return joined(
    [
      counted(total, 'report'),
      total > items.length && `the latest ${items.length} are shown`,
      fights.size > 0 &&
        `${counted(fights.size, 'night')} with a fight that the holder did not report in time`,
    ],
    ' · ',
  );
}

/** A business's reports of both kinds, night by night, the latest first. */
export default function Nights({ business }) {
  const { api, queue } = useStores();
  const reports = useLoaded(
    () => new Loadable(() => api.reportsAt(business.id)),
  );
  return (
    <Section
      actions={
        <Button look="link" onClick={() => queue.showBusiness(business)}>
          Work these in the queue
        </Button>
      }
      title="Reports"
    >
      <Loaded from={reports} what="the reports">
        {({ items, total }) => (
          <>
            <p>{summaryOf({ items, total })}</p>
            {[...new Set(items.map(({ night }) => night))]
              .reverse()
              .map((night) => (
                <div key={night}>
                  <h4 className="night">Night of {formatDay(night)}</h4>
                  <ul className="report-lines">
                    {items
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
    </Section>
  );
}
