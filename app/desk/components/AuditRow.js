import { formatMoment, useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import { inWords } from '../labels.js';

const ON_A_REPORT = [
  'reporter_details_opened',
  'status_changed',
  'report_changed',
  'report_reopened',
  'note_added',
  'message_sent',
];

export const ACTIONS = Object.fromEntries(
  [
    ...ON_A_REPORT,
    ...['reports_exported', 'report_erased', 'violation_withdrawn'],
    ...['letter_issued', 'holder_linked', 'employee_linked', 'link_revoked'],
    ...['domain_recorded', 'domain_withdrawn'],
    ...['reviewer_added', 'reviewer_removed', 'token_added', 'token_removed'],
  ].map((action) => [action, inWords(action)]),
);

function describe(detail) {
  if (Array.isArray(detail)) return detail.join(', ');
  if (typeof detail !== 'object') return String(detail);
  return Object.entries(detail ?? {})
    .map(([name, value]) => `${inWords(name)}: ${describe(value) || 'none'}`)
    .join(' · ');
}

export default function AuditRow({ entry }) {
  const desk = useStores();
  const { action, actor, at, detail, subjectId } = entry;
  return (
    <tr>
      <td>{formatMoment(at)}</td>
      <td>{actor}</td>
      <td>{inWords(action)}</td>
      <td className="code">
        {ON_A_REPORT.includes(action) ? (
          <Button
            label={`Open report ${subjectId}`}
            look="link"
            onClick={() => desk.openById(subjectId)}
          >
            {subjectId}
          </Button>
        ) : (
          subjectId
        )}
      </td>
      <td className="muted">{describe(detail)}</td>
    </tr>
  );
}
