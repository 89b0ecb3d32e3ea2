import { permitClassName } from '../../../../rules/permitClasses.js';
import BodyText from '../../common/BodyText.js';
import StaticRow from '../../common/StaticRow.js';
import WrappingRow from '../../common/WrappingRow.js';
import Panel from '../../common/Panel.js';
import Tag from '../../common/Tag.js';
import { formatDay, joined } from '../../formats.js';
import { permitTag } from '../statusTags.js';

function Permit({ permit }) {
  const { expiresAt, legacyNumber, number, status, statusText } = permit;
  const tag = permitTag(status);
  return (
    <StaticRow>
      <BodyText kind="label">{`${permitClassName(permit.class)} (${permit.class})`}</BodyText>
      <WrappingRow>
        <Tag {...tag} />
        {expiresAt && (
          <BodyText kind="caption">{`Expiry date ${formatDay(expiresAt)}`}</BodyText>
        )}
      </WrappingRow>
      <BodyText kind="note" selectable>
        {joined([
          `Permit ${number}`,
          legacyNumber && `formerly ${legacyNumber}`,
        ])}
      </BodyText>
      {statusText && statusText !== tag.text ? (
        <BodyText kind="caption">{`In the regulator’s words: ${statusText}`}</BodyText>
      ) : null}
    </StaticRow>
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
