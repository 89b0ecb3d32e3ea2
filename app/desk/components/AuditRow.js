import { formatMoment } from '../../src/shared.js';
import { inWords } from '../labels.js';
import { reportHref } from '../stores/RouteStore.js';

// It means nothing to a reader. The details name a link's person and permit.
const UUID = /^[\da-f]{8}-[\da-f-]{27}$/;

function describe(detail) {
  if (Array.isArray(detail)) return detail.join(', ');
  if (typeof detail === 'boolean') return detail ? 'yes' : 'no';
  if (typeof detail !== 'object') return String(detail);
  return Object.entries(detail ?? {})
    .filter(([, value]) => !UUID.test(value))
    .map(([name, value]) => `${inWords(name)}: ${describe(value) || 'none'}`)
    .join(' · ');
}

function Subject({ kind, refCode, subjectId: id }) {
  if (!refCode) return <td>{UUID.test(id) ? '' : id}</td>;
  return (
    <td>
      <a className="code" href={reportHref({ id, kind })} translate="no">
        {refCode}
      </a>
    </td>
  );
}

export default function AuditRow({ entry }) {
  const { action, actor, at, detail } = entry;
  return (
    <tr>
      <td>{formatMoment(at)}</td>
      <td>{actor}</td>
      <td>{inWords(action)}</td>
      <Subject {...entry} />
      <td className="muted">{describe(detail)}</td>
    </tr>
  );
}
