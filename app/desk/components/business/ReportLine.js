import { formatMoment, Tag, useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import {
  CATEGORIES,
  counted,
  OUTCOMES,
  placeNameOf,
  STATUSES,
} from '../../labels.js';
import { reportHref } from '../../stores/RouteStore.js';

/** What a report shows when it is laid beside its business's others. */
export function FindingTags({ report }) {
  const { duplicateOf, late, likelyDuplicate, unreportedFight } = report;
  return (
    <>
      {late && <Tag icon="schedule" text="Filed late" tone="warning" />}
      {unreportedFight && (
        <Tag text="Fight not reported by the holder" tone="warning" />
      )}
      {likelyDuplicate && !duplicateOf && (
        <Tag icon="content-copy" text="Likely duplicate" tone="info" />
      )}
    </>
  );
}

/** One of a business's reports, or many of one night and category, in a list. */
export default function ReportLine({ children, report }) {
  const { queue } = useStores();
  const { businessId, category, groupSize, night } = report;
  const showGroup = () =>
    queue.showBusiness(businessId, placeNameOf(report), { category, night });
  return (
    <li>
      <div className="line wraps">
        {groupSize ? (
          <Button look="link" onClick={showGroup}>
            {counted(groupSize, 'report')}
          </Button>
        ) : (
          <a className="code" href={reportHref(report)} translate="no">
            {report.refCode}
          </a>
        )}
        <strong>{CATEGORIES[category]}</strong>
        {!groupSize && (
          <span className="mark">
            {OUTCOMES[report.outcome] ?? STATUSES[report.status]}
          </span>
        )}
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
