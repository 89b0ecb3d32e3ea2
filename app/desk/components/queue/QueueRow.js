import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import { displayName } from '../../../../rules/licensedNames.js';
import { formatMoment, useStores } from '../../../src/shared.js';
import { reportHref } from '../../stores/RouteStore.js';
import { ageOf, OUTCOMES, SHORT_CATEGORIES, STATUSES } from '../../labels.js';
import PriorityMark from '../PriorityMark.js';

const marksOf = ({ hold, late, outcome, status, unread }) =>
  [
    unread && ['Added to', 'new'],
    late && ['Late', 'warning'],
    hold && ['Hold'],
    status !== 'submitted' && [OUTCOMES[outcome] ?? STATUSES[status]],
  ].filter(Boolean);

export default observer(function QueueRow({ isOpen, row }) {
  const { queue, selection } = useStores();
  const element = useRef(null);

  useEffect(() => {
    if (isOpen) element.current.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);

  return (
    <tr
      aria-current={isOpen || undefined}
      onClick={({ target }) => target.closest('a, label') || queue.open(row)}
      ref={element}
    >
      <td>
        <label>
          <input
            aria-keyshortcuts={isOpen ? 'x' : undefined}
            aria-label={`Tick ${row.refCode}`}
            checked={selection.rows.has(row.id)}
            onChange={({ target }) => selection.set([row], target.checked)}
            type="checkbox"
          />
        </label>
      </td>
      <td title={row.priorityReason}>
        <PriorityMark priority={row.priority} />
      </td>
      <td>
        <a className="code" href={reportHref(row)}>
          {row.refCode}
        </a>
      </td>
      <td>{SHORT_CATEGORIES[row.category]}</td>
      <td title={row.placeName}>
        {row.businessId ? displayName(row.placeName) : row.placeName}
      </td>
      <td className="muted" title={row.excerpt}>
        {marksOf(row).map(([mark, tone = '']) => (
          <span className={`mark ${tone}`} key={mark}>
            {mark}
          </span>
        ))}
        {row.excerpt}
      </td>
      <td title={row.county}>{row.county}</td>
      <td title={formatMoment(row.receivedAt)}>{ageOf(row.receivedAt)}</td>
    </tr>
  );
});
