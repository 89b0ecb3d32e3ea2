import { observer } from 'mobx-react';
import { FormButton } from '../../common/FormDialog.js';
import Loaded from '../../common/Loaded.js';
import Section from '../../common/Section.js';
import { counted } from '../../labels.js';
import { hrefOf } from '../../stores/RouteStore.js';
import ReportLine from '../business/ReportLine.js';
import { MissedEvents } from './History.js';

const SHOWN = 5;

const DuplicateButton = ({ original, report }) => (
  <FormButton
    form={{
      children: <MissedEvents report={report} />,
      send: () =>
        report.change({ duplicateOf: original.id, outcome: 'duplicate' }),
      submitTitle: 'Close as duplicate',
      text: `${original.refCode} stays open as the original.`,
      title: `Close ${report.subject} as a duplicate?`,
    }}
    look="link"
  >
    {`Close as a duplicate of ${original.refCode}`}
  </FormButton>
);

/** The same night's reports at this business, and then the latest. */
export default observer(function RelatedReports({ report }) {
  const { record, related } = report;
  const isSameNight = ({ night }) => night === record.night;
  const mayBeOriginal = (other) =>
    isSameNight(other) &&
    other.category === record.category &&
    !other.groupSize &&
    [other, record].every(({ status }) => status !== 'closed');

  function list({ items, reportTotal }) {
    const others = items
      .filter(({ groupSize, id }) => groupSize || id !== record.id)
      .reverse()
      .sort((one, other) => isSameNight(other) - isSameNight(one));
    if (others.length === 0) return <p className="muted">None.</p>;
    return (
      <ul className="report-lines">
        {others.slice(0, SHOWN).map((other) => (
          <ReportLine key={other.id} report={other}>
            {mayBeOriginal(other) && (
              <DuplicateButton original={other} report={report} />
            )}
          </ReportLine>
        ))}
        {others.length > SHOWN && (
          <li>
            <a href={hrefOf('businesses', record.businessId)}>
              {`All ${counted(reportTotal, 'report')} at this business`}
            </a>
          </li>
        )}
      </ul>
    );
  }

  return (
    <Section title="Other reports here">
      <Loaded
        from={related}
        key={record.businessId}
        rows={1}
        what="the other reports"
      >
        {list}
      </Loaded>
    </Section>
  );
});
