import { formatMoment } from '../../../src/shared.js';
import { reportHref } from '../../stores/RouteStore.js';
import { CATEGORIES, OUTCOMES, STATUSES } from '../../labels.js';
import FindingTags from './FindingTags.js';

/** One of a business's reports, as an item of a list. */
export default function ReportLine({ children, report }) {
  return (
    <li>
      <div className="line wraps">
        <a className="code" href={reportHref(report)}>
          {report.refCode}
        </a>
        <strong>{CATEGORIES[report.category]}</strong>
        <span className="mark">
          {OUTCOMES[report.outcome] ?? STATUSES[report.status]}
        </span>
        <small>{formatMoment(report.occurredAt, report.timeZone)}</small>
      </div>
      <p className="user-text muted">{report.excerpt}</p>
      <div className="line wraps">
        <FindingTags report={report} />
        {children}
      </div>
    </li>
  );
}
