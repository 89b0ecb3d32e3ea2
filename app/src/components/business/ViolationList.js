import Copy from '../../common/Copy.js';
import Entry from '../../common/Entry.js';
import Panel from '../../common/Panel.js';
import { formatDay, joined } from '../wording.js';

export default function ViolationList({ violations, violationsAsOf }) {
  return (
    <Panel flush title="Public violations">
      {violations.map(({ category, date, id, outcome }) => (
        <Entry key={id}>
          <Copy kind="label">{category}</Copy>
          <Copy kind="note">{joined([formatDay(date), outcome], ' · ')}</Copy>
        </Entry>
      ))}
      <Entry>
        {violations.length === 0 && (
          <Copy>
            {violationsAsOf
              ? 'No public violations on record.'
              : 'Violation records are not loaded on this server.'}
          </Copy>
        )}
        <Copy kind="caption">
          {joined(
            [
              violationsAsOf &&
                `The regulator’s public cases, as of ${formatDay(violationsAsOf)}.`,
              'Reports from the public are never shown here.',
            ],
            ' ',
          )}
        </Copy>
      </Entry>
    </Panel>
  );
}
