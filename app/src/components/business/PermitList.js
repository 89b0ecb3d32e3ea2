import { permitClassName } from '../../../../rules/permitClasses.js';
import Copy from '../../common/Copy.js';
import Entry from '../../common/Entry.js';
import Line from '../../common/Line.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import { formatDay, joined, PERMIT_TAGS } from '../wording.js';

function Permit({ permit }) {
  const { expiresAt, legacyNumber, number, status, statusText } = permit;
  const tag = PERMIT_TAGS[status];
  return (
    <Entry>
      <Copy kind="label">{`${permitClassName(permit.class)} (${permit.class})`}</Copy>
      <Line>
        <Tag {...tag} />
        {expiresAt && (
          <Copy kind="caption">{`Expiry date ${formatDay(expiresAt)}`}</Copy>
        )}
      </Line>
      <Copy kind="note" selectable>
        {joined([
          `Permit ${number}`,
          legacyNumber && `formerly ${legacyNumber}`,
        ])}
      </Copy>
      {statusText && statusText !== tag.text ? (
        <Copy kind="caption">{`In the regulator’s words: ${statusText}`}</Copy>
      ) : null}
    </Entry>
  );
}

export default function PermitList({ permits }) {
  if (permits.length === 0) return null;
  return (
    <Panel flush title="Permits">
      {permits.map((permit) => (
        <Permit key={permit.number} permit={permit} />
      ))}
    </Panel>
  );
}
