import dayjs from 'dayjs';
import { useState } from 'react';
import { formatNumber } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Section from '../../common/Section.js';
import { BarTable } from './BarChart.js';

const DRAWN = 12;
const [WIDTH, HEIGHT, TOP, FLOOR] = [600, 240, 20, 216];

const nameOf = ({ month }) => dayjs(month).format('MMM YYYY');

/** The latest months, with those in which nothing came. */
function latest(months) {
  const [first, last] = [months[0].month, months.at(-1).month];
  return Array.from({ length: DRAWN }, (_, index) =>
    dayjs(last)
      .subtract(DRAWN - 1 - index, 'month')
      .format('YYYY-MM'),
  )
    .filter((month) => month >= first)
    .map((month) => ({
      closed: 0,
      month,
      total: 0,
      ...months.find((row) => row.month === month),
    }));
}

function Columns({ rows }) {
  const most = Math.max(...rows.map(({ total }) => total));
  const step = WIDTH / rows.length;
  const width = Math.min(step * 0.64, 64);
  const topOf = (count) => FLOOR - ((FLOOR - TOP) * count) / most;
  const bar = (count) => ({
    height: FLOOR - topOf(count),
    width,
    x: -width / 2,
    y: topOf(count),
  });
  return (
    <svg
      aria-label={rows.map((row) => `${nameOf(row)}: ${row.total}`).join(', ')}
      className="months"
      role="img"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {rows.map((row, index) => (
        <g key={row.month} transform={`translate(${step * (index + 0.5)})`}>
          <rect className="open" {...bar(row.total)} />
          <rect className="closed" {...bar(row.closed)} />
          <text y={topOf(row.total) - 6}>{formatNumber(row.total)}</text>
          <text y={FLOOR + 18}>{dayjs(row.month).format('MMM ’YY')}</text>
        </g>
      ))}
      <line x2={WIDTH} y1={FLOOR} y2={FLOOR} />
    </svg>
  );
}

export default function MonthChart({ months }) {
  const [isTable, setIsTable] = useState(false);
  return (
    <div className="card">
      <Section
        actions={
          <>
            <span className="legend closed">Closed</span>
            <span className="legend open">Still open</span>
            <Button look="link" onClick={() => setIsTable(!isTable)}>
              {isTable ? 'Show as a chart' : 'Show all as a table'}
            </Button>
          </>
        }
        level={2}
        title="By month received"
      >
        {isTable ? (
          <BarTable by="Month" nameOf={nameOf} rows={months} />
        ) : (
          <Columns rows={latest(months)} />
        )}
      </Section>
    </div>
  );
}
