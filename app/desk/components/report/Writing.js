import { formatMoment, joined } from '../../../src/shared.js';
import { reviewerOf, summaryOf, textOf } from './eventWords.js';

/** One event of a report's history, with anything that was written. */
export default function Writing({ children, event }) {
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
