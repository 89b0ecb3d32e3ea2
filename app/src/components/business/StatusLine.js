import { StyleSheet } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Tag from '../../common/Tag.js';
import WrappingRow from '../../common/WrappingRow.js';
import { joined } from '../../formats.js';
import { permitTag } from '../statusTags.js';
import { formatCases } from '../wording.js';

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
});

/** Nearly every permit is active, so only one that is not wears a tag, as public cases do. */
export default function StatusLine({ cases, facts, status }) {
  const tag = permitTag(status);
  const isActive = status === 'active';
  return (
    <WrappingRow>
      {!isActive && tag && <Tag {...tag} tone="bad" />}
      <BodyText kind="caption" style={styles.facts}>
        {joined([isActive && tag.text, ...facts], ' · ')}
      </BodyText>
      {cases > 0 && (
        <Tag icon="gavel" text={formatCases(cases)} tone="warning" />
      )}
    </WrappingRow>
  );
}
