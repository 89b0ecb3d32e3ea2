import { observer } from 'mobx-react';
import {
  formatMoment,
  joined,
  PrintSheet,
  useStores,
} from '../../../src/shared.js';
import { KINDS } from '../../labels.js';
import { reviewerOf, summaryOf, textOf } from './eventText.js';
import {
  caseFacts,
  incidentFacts,
  placeFacts,
  reporterFacts,
} from './reportFacts.js';

function reporterBlock({ record, reporter }) {
  if (reporter.value) return { facts: reporterFacts(reporter.value.record) };
  return {
    quotation: record.anonymous ? 'Anonymous.' : 'Named, and left out.',
  };
}

/** What the browser prints while a report is open. */
export default observer(function CaseFile({ report }) {
  const { session } = useStores();
  const { history, record } = report;

  const photos = (ids = []) => (
    <span className="printed-photos">
      {ids.map((id) => (
        <img
          alt="A photo that did not load"
          key={id}
          src={report.photos.get(id).value}
        />
      ))}
    </span>
  );
  const events = history.map((event) => (
    <span className="printed-event" key={event.id}>
      <b>{summaryOf(event)}</b>
      <span>{joined([formatMoment(event.at), reviewerOf(event)], ' · ')}</span>
      <q>{textOf(event)}</q>
      {photos(event.data.photoIds)}
    </span>
  ));

  return (
    <PrintSheet
      blocks={[
        { facts: caseFacts(record), title: 'Case' },
        { facts: placeFacts(report), title: 'Place' },
        { facts: incidentFacts(record), title: 'Incident' },
        { quotation: record.description, title: 'What was reported' },
        record.photoIds?.length > 0 && {
          quotation: photos(record.photoIds),
          title: 'Photos',
        },
        { ...reporterBlock(report), title: 'Reporter' },
        events.length > 0 && { quotation: events, title: 'History' },
      ].filter(Boolean)}
      heading={`Case file ${record.refCode}`}
      lines={[
        joined([KINDS[record.kind], record.trial && 'made in a trial']),
        `For ${session.email}, as it stood on ${formatMoment(Date.now())}`,
      ]}
    />
  );
});
