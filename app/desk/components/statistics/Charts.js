import { formatNumber, Outcome } from '../../../src/shared.js';
import { CATEGORIES, formatHours, OUTCOMES } from '../../labels.js';
import BarChart from './BarChart.js';
import MonthChart from './MonthChart.js';

export default function Charts(statistics) {
  const { byCategory, byCounty, byMonth, byOutcome, total } = statistics;
  if (total === 0) {
    return (
      <div className="card">
        <Outcome
          icon="bar-chart"
          text="Try a longer period, or fewer filters."
          title="No reports to count"
        />
      </div>
    );
  }
  const figures = {
    Received: formatNumber(total),
    Open: formatNumber(statistics.open),
    Closed: formatNumber(statistics.closed),
    'Median time to close': formatHours(statistics.medianHoursToClose),
    'Mean time to close': formatHours(statistics.meanHoursToClose),
  };
  return (
    <>
      <dl className="figures">
        {Object.entries(figures).map(([label, value]) => (
          <div className="card" key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <div className="columns">
        <div className="stack">
          <MonthChart months={byMonth} />
          <BarChart
            by="Outcome"
            nameOf={({ outcome }) => OUTCOMES[outcome] ?? 'None given'}
            rows={byOutcome}
          />
        </div>
        <div className="stack">
          <BarChart
            by="Category"
            nameOf={({ category }) => CATEGORIES[category]}
            rows={byCategory}
          />
          <BarChart
            by="County"
            nameOf={({ county }) => county ?? 'Not known'}
            rows={byCounty}
          />
        </div>
      </div>
    </>
  );
}
