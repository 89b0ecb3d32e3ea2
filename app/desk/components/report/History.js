import { observer } from 'mobx-react';
import { useState } from 'react';
import {
  formatMoment,
  joined,
  useForm,
  useStores,
} from '../../../src/shared.js';
import Section from '../../common/Section.js';
import { hrefOf } from '../../stores/RouteStore.js';
import { reviewerOf, summaryOf, textOf } from './eventText.js';
import { receivedAt } from './reportFacts.js';

/** One event of a report's history, with anything that was written. */
export function HistoryEvent({ children, event }) {
  const text = textOf(event);
  return (
    <div className={`event ${event.type}`}>
      <strong>{summaryOf(event)}</strong>
      <small>
        {joined([reviewerOf(event), formatMoment(event.at)], ' · ')}
      </small>
      {text && <p className="user-text">{text}</p>}
      {children}
    </div>
  );
}

/** In a dialog: what turns out to have happened to the report since it opened. */
export const MissedEvents = observer(function MissedEvents({ report }) {
  const { form } = useForm();
  const [seen] = useState(report.history.length);
  if (!form.failure) return null;
  return report.history
    .slice(seen)
    .map((event) => <HistoryEvent event={event} key={event.id} />);
});

export default observer(function History({ report: { history, record } }) {
  const { audit, isSupervisor } = useStores();
  const { refCode } = record;
  return (
    <Section
      actions={
        isSupervisor && (
          <a
            href={hrefOf('audit')}
            onClick={() => audit.filterOnly({ refCode, sort: 'newest' })}
          >
            In the audit record
          </a>
        )
      }
      title="History"
    >
      <ol className="history">
        <li>
          <div className="event">
            <strong>Received</strong>
            <small>{receivedAt({ ...record, timeZone: undefined })}</small>
          </div>
        </li>
        {history.map((event) => (
          <li key={event.id}>
            <HistoryEvent event={event} />
          </li>
        ))}
      </ol>
    </Section>
  );
});
