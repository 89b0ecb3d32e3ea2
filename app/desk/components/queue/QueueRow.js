import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import { formatMoment, useStores } from '../../../src/shared.js';
import Button, { Icon } from '../../common/Button.js';
import {
  ageOf,
  counted,
  OUTCOMES,
  placeNameOf,
  SHORT_CATEGORIES,
  STATUSES,
} from '../../labels.js';
import { reportHref } from '../../stores/RouteStore.js';
import PriorityMark from '../PriorityMark.js';

const marksOf = ({ hold, late, outcome, status, unread }) =>
  [
    unread && ['Added to', 'new'],
    late && ['Late', 'warning'],
    hold && ['Hold'],
    status !== 'submitted' && [OUTCOMES[outcome] ?? STATUSES[status]],
  ].filter(Boolean);

const Place = ({ row }) => (
  <td className="place" title={placeNameOf(row)}>
    {placeNameOf(row)}
  </td>
);

const Priority = ({ row }) => (
  <td className="rank" title={row.priorityReason}>
    <PriorityMark priority={row.priority} />
  </td>
);

const Age = ({ row }) => (
  <td className="age" title={formatMoment(row.receivedAt)}>
    {ageOf(row.receivedAt)}
  </td>
);

const County = ({ row }) => (
  <td className="county" title={row.county}>
    {row.county}
  </td>
);

/** The cells of a row that stands for a business's many reports. */
const GroupCells = ({ row }) => (
  <>
    <td className="tick">
      <Icon name="layers" />
    </td>
    <Priority row={row} />
    <td className="reference" colSpan={2}>
      <Button
        label={`Show the ${counted(row.groupSize, 'report')} at ${placeNameOf(row)}`}
        look="link"
      >
        {counted(row.groupSize, 'report')}
      </Button>
    </td>
    <Place row={row} />
    <td className="excerpt muted" colSpan={2}>
      {`The first: ${row.excerpt}`}
    </td>
    <County row={row} />
    <Age row={row} />
  </>
);

const ReportCells = observer(function ReportCells({ isOpen, row }) {
  const { selection } = useStores();
  return (
    <>
      <td className="tick">
        <label>
          <input
            aria-keyshortcuts={isOpen ? 'x' : undefined}
            aria-label={`Tick ${row.refCode}`}
            checked={selection.isAll || selection.rows.has(row.id)}
            disabled={selection.isAll}
            onChange={({ target }) => selection.set([row], target.checked)}
            type="checkbox"
          />
        </label>
      </td>
      <Priority row={row} />
      <td className="reference">
        <a className="code" href={reportHref(row)} translate="no">
          {row.refCode}
        </a>
      </td>
      <td className="category">{SHORT_CATEGORIES[row.category]}</td>
      <Place row={row} />
      <td className="excerpt muted" title={row.excerpt}>
        {marksOf(row).map(([mark, tone = '']) => (
          <span className={`mark ${tone}`} key={mark}>
            {mark}
          </span>
        ))}
        <span>{row.excerpt}</span>
      </td>
      <td className="assignee" title={row.assignee}>
        {row.assignee?.split('@')[0]}
      </td>
      <County row={row} />
      <Age row={row} />
    </>
  );
});

export default function QueueRow({ isOpen, row }) {
  const { queue } = useStores();
  const element = useRef(null);

  useEffect(() => {
    if (isOpen) element.current.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);

  function onClick({ target }) {
    if (row.groupSize) queue.openGroup(row.businessId, placeNameOf(row));
    else if (target.closest('label')) return;
    else if (isOpen || !target.closest('a')) queue.open(row);
  }

  return (
    <tr aria-current={isOpen || undefined} onClick={onClick} ref={element}>
      {row.groupSize ? (
        <GroupCells row={row} />
      ) : (
        <ReportCells isOpen={isOpen} row={row} />
      )}
    </tr>
  );
}
