import BodyText from '../../common/BodyText.js';
import StaticRow from '../../common/StaticRow.js';
import Panel from '../../common/Panel.js';
import { formatDay, joined } from '../../formats.js';

export default function ViolationList({ violations, violationsAsOf }) {
  return (
    <Panel flush title="Public violations">
      {violations.map(({ category, date, id, outcome }) => (
        <StaticRow key={id}>
          <BodyText kind="label">{category}</BodyText>
          <BodyText kind="note">
            {joined([formatDay(date), outcome], ' · ')}
          </BodyText>
        </StaticRow>
      ))}
      <StaticRow>
        {violations.length === 0 && (
          <BodyText>
            {violationsAsOf
              ? 'No public violations on record.'
              : 'Violation records are not loaded on this server.'}
          </BodyText>
        )}
        <BodyText kind="caption">
          {joined(
            [
              violationsAsOf &&
                `The regulator’s public cases, as of ${formatDay(violationsAsOf)}.`,
              'Reports from the public are never shown here.',
            ],
            ' ',
          )}
        </BodyText>
      </StaticRow>
    </Panel>
  );
}
