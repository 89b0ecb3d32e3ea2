import { observer } from 'mobx-react';
import AskingButton from '../../common/AskingButton.js';
import Loaded from '../../common/Loaded.js';
import Section from '../../common/Section.js';
import { hrefOf } from '../../stores/RouteStore.js';
import ReportLine from '../business/ReportLine.js';

const SHOWN = 5;

const DuplicateButton = ({ original, record, report }) => (
  <AskingButton
    question={{
      send: () =>
        report.change(record, {
          duplicateOf: original.id,
          outcome: 'duplicate',
        }),
      submitTitle: 'Close as duplicate',
      text: `${original.refCode} is kept as the original.`,
      title: `Close ${record.refCode} as a duplicate?`,
    }}
    look="link"
  >
    Close as a duplicate of {original.refCode}
  </AskingButton>
);

/** The same night's reports at this business, and then the latest. */
export default observer(function OthersHere({ report }) {
  const { atPlace, record } = report;

  function list(reports) {
    const { night } = reports.find(({ id }) => id === record.id) ?? {};
    const others = reports
      .filter(({ id }) => id !== record.id)
      .reverse()
      .sort((one, other) => (other.night === night) - (one.night === night));
    if (others.length === 0) return <p className="muted">None.</p>;

    const mayBeOriginal = (other) =>
      other.night === night &&
      other.kind === record.kind &&
      !other.duplicateOf &&
      !record.outcome;
    return (
      <ul className="report-lines">
        {others.slice(0, SHOWN).map((other) => (
          <ReportLine key={other.id} report={other}>
            {mayBeOriginal(other) && (
              <DuplicateButton
                original={other}
                record={record}
                report={report}
              />
            )}
          </ReportLine>
        ))}
        {others.length > SHOWN && (
          <li>
            <a href={hrefOf('businesses', record.businessId)}>
              All {reports.length} reports at this business
            </a>
          </li>
        )}
      </ul>
    );
  }

  return (
    <Section title="Other reports here">
      <Loaded from={atPlace} rows={1} what="the other reports">
        {list}
      </Loaded>
    </Section>
  );
});
