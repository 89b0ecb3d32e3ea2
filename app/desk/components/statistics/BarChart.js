import { useState } from 'react';
import { formatNumber } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Section from '../../common/Section.js';
import Table from '../../common/Table.js';
import { formatHours } from '../../labels.js';

const SHOWN = 10;

/** Tallies as a table with a bar in each row, so that it reads without sight too. */
export function BarTable({ by, nameOf, rows }) {
  const most = Math.max(...rows.map(({ total }) => total));
  const share = (count) => `${(100 * count) / most}%`;
  return (
    <Table
      className="bars"
      columns={[by, 'Reports', 'Closed', 'Mean to close']}
      label={`By ${by.toLowerCase()}`}
    >
      {rows.map((row) => (
        <tr key={nameOf(row)}>
          <th scope="row">{nameOf(row)}</th>
          <td>
            <div className="line">
              <svg aria-hidden>
                <rect className="open" height="12" width={share(row.total)} />
                <rect
                  className="closed"
                  height="12"
                  width={share(row.closed)}
                />
              </svg>
              <span>{formatNumber(row.total)}</span>
            </div>
          </td>
          <td>{formatNumber(row.closed)}</td>
          <td>{formatHours(row.meanHoursToClose)}</td>
        </tr>
      ))}
    </Table>
  );
}

export default function BarChart({ by, nameOf, rows }) {
  const [isWhole, setIsWhole] = useState(false);
  const toggle = rows.length > SHOWN && (
    <Button look="link" onClick={() => setIsWhole(!isWhole)}>
      {isWhole ? `Show the first ${SHOWN}` : `Show all ${rows.length}`}
    </Button>
  );
  return (
    <div className="card">
      <Section actions={toggle} level={2} title={`By ${by.toLowerCase()}`}>
        {rows.length > 0 ? (
          <BarTable
            by={by}
            nameOf={nameOf}
            rows={isWhole ? rows : rows.slice(0, SHOWN)}
          />
        ) : (
          <p className="muted">None yet.</p>
        )}
      </Section>
    </div>
  );
}
