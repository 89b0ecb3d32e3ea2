import { observer } from 'mobx-react';
import { formatMoment, joined, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import { KINDS } from '../../labels.js';
import { reviewerOf, summaryOf, textOf } from '../report/eventText.js';
import {
  caseFacts,
  incidentFacts,
  placeFacts,
  reporterFacts,
} from '../report/reportFacts.js';

/**
 * A text that can be blacked out. What is hidden of it is never rendered. Its `id` is
 * unique in the whole copy, which an event's id alone is not.
 */
export const Passage = observer(function Passage({ as: Tag = 'p', id, text }) {
  const { release } = useStores();
  return <Tag data-passage={id}>{release.textOf(id) ?? text}</Tag>;
});

/** What of each Passage is selected, as ReleaseStore's `blackOut` takes it. */
export function selectedParts() {
  const selection = getSelection();
  if (selection.isCollapsed) return [];
  const ranges = Array.from({ length: selection.rangeCount }, (_, index) =>
    selection.getRangeAt(index),
  );
  return [...document.querySelectorAll('[data-passage]')].flatMap((passage) => {
    const range = ranges.find((one) => one.intersectsNode(passage));
    if (!range) return [];
    const text = passage.textContent;
    const offsetOf = (node, offset, ifOutside) => {
      if (!passage.contains(node)) return ifOutside;
      const before = new Range();
      before.setStart(passage, 0);
      before.setEnd(node, offset);
      return before.toString().length;
    };
    const start = offsetOf(range.startContainer, range.startOffset, 0);
    const end = offsetOf(range.endContainer, range.endOffset, text.length);
    return start < end
      ? [{ end, key: passage.dataset.passage, start, text }]
      : [];
  });
}

const FactTable = ({ facts, id, title }) => (
  <section>
    <h3>{title}</h3>
    <table>
      <tbody>
        {facts.map(([label, value]) => (
          <tr key={label}>
            <th scope="row">{label}</th>
            <Passage as="td" id={`${id} ${title} ${label}`} text={value} />
          </tr>
        ))}
      </tbody>
    </table>
  </section>
);

const Photos = observer(function Photos({ ids = [] }) {
  const { photos } = useStores().release;
  return (
    <div className="printed-photos">
      {ids.map((id) => (
        <img
          alt={photos.get(id).value ? 'A photo' : 'A photo that did not load'}
          key={id}
          src={photos.get(id).value}
        />
      ))}
      {ids.some((id) => photos.get(id).error) && (
        <Button icon="refresh" onClick={() => photos.load(ids)}>
          Load the photos again
        </Button>
      )}
    </div>
  );
});

/** One report of a release copy. The server has left out what was not chosen. */
export default function ReleasedReport({ history, report }) {
  const { id, kind, refCode, trial } = report;
  const hasReporter = report.reporterName ?? report.filerName;
  const heading = `${KINDS[kind]} ${refCode}`;
  return (
    <article>
      <Passage
        as="h2"
        id={`${id} heading`}
        text={joined([heading, trial && 'made in a trial'])}
      />
      <FactTable facts={caseFacts(report)} id={id} title="Case" />
      <FactTable facts={placeFacts({ record: report })} id={id} title="Place" />
      <FactTable facts={incidentFacts(report)} id={id} title="Incident" />
      <h3>What was reported</h3>
      <Passage id={`${id} description`} text={report.description} />
      <Photos ids={report.photoIds} />
      {hasReporter && (
        <FactTable facts={reporterFacts(report)} id={id} title="Reporter" />
      )}
      {history.length > 0 && <h3>History</h3>}
      {history.map((event) => (
        <div className="released-event" key={event.id}>
          <Passage
            as="h4"
            id={`${id} ${event.id} summary`}
            text={joined(
              [summaryOf(event), formatMoment(event.at), reviewerOf(event)],
              ' · ',
            )}
          />
          <Passage id={`${id} ${event.id}`} text={textOf(event)} />
          <Photos ids={event.data.photoIds} />
        </div>
      ))}
    </article>
  );
}
