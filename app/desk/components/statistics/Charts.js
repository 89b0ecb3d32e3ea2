import { displayName } from '../../../../rules/licensedNames.js';
import { formatNumber, Outcome } from '../../../src/shared.js';
import Section from '../../common/Section.js';
import Table from '../../common/Table.js';
import { CATEGORIES, formatHours, OUTCOMES } from '../../labels.js';
import { hrefOf } from '../../stores/RouteStore.js';
import BarChart from './BarChart.js';
import MonthChart from './MonthChart.js';

/** A titled table of `[key, name, total]` rows. */
const Totals = ({ columns, rows, title }) => (
  <div className="card">
    <Section level={2} title={title}>
      {rows.length > 0 ? (
        <Table className="totals" columns={columns} label={title}>
          {rows.map(([key, name, total]) => (
            <tr key={key}>
              <th scope="row">{name}</th>
              <td>{formatNumber(total)}</td>
            </tr>
          ))}
        </Table>
      ) : (
        <p className="muted">None.</p>
      )}
    </Section>
  </div>
);

const businessRow = ({ address, businessId, name, total }) => [
  businessId,
  <>
    <a href={hrefOf('businesses', businessId)}>{displayName(name)}</a>
    <small>{address}</small>
  </>,
  total,
];

const assigneeRow = ({ assignee, total }) => [
  assignee,
  assignee ?? 'Unassigned',
  total,
];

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
          <Totals
            columns={['Business', 'Reports']}
            rows={statistics.byBusiness.map(businessRow)}
            title="Most reported businesses"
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
          <Totals
            columns={['Assignee', 'Open']}
            rows={statistics.openByAssignee.map(assigneeRow)}
            title="Open, by assignee"
          />
        </div>
      </div>
    </>
  );
}
