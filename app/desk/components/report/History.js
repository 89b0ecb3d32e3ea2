import Section from '../../common/Section.js';
import { hrefOf } from '../../stores/RouteStore.js';
import { receivedAt } from './reportFacts.js';
import Writing from './Writing.js';

export default function History({ history, record }) {
  return (
    <Section
      actions={<a href={hrefOf('audit', record.id)}>In the audit record</a>}
      title="History"
    >
      <ol className="history">
        <li>
          <div className="event">
            <strong>Submitted</strong>
            <small>{receivedAt({ ...record, timeZone: undefined })}</small>
          </div>
        </li>
        {history.map((event) => (
          <li key={event.id}>
            <Writing event={event} />
          </li>
        ))}
      </ol>
    </Section>
  );
}
