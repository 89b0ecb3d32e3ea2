import { StyleSheet, View } from 'react-native';
import { COMPLAINT_STATUSES } from '../../../../rules/complaints.js';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import Panel from '../../common/Panel.js';
import { isKnownMessage, t } from '../../i18n.js';
import { PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  ahead: { color: PALETTE.inkMuted },
  line: { backgroundColor: PALETTE.divider, flex: 1, width: 2 },
  passed: { backgroundColor: PALETTE.teal },
  rail: { alignItems: 'center' },
  spaced: { paddingBottom: SIZE.gutter },
  step: { flexDirection: 'row', gap: SIZE.gap },
  words: { flex: 1, gap: 2 },
});

function meaningOf({ outcome, status }) {
  const ending = `followUp.outcomes.${outcome}`;
  return t(
    status === 'closed' && isKnownMessage(ending)
      ? ending
      : `followUp.meanings.${status}`,
  );
}

/** The steps that a filed report has really taken, what the present one means, and those ahead. */
export default function Steps({ entry }) {
  const had = ['submitted', ...(entry.statuses ?? []), entry.status];
  const steps = COMPLAINT_STATUSES.filter(
    (status, index) =>
      had.includes(status) || index > COMPLAINT_STATUSES.indexOf(entry.status),
  );
  const at = steps.indexOf(entry.status);
  return (
    <Panel title={t('followUp.progress')}>
      <View role="list">
        {steps.map((status, index) => {
          const name = t(`terms.reportStatuses.${status}`);
          const isAhead = index > at;
          const isLast = index === steps.length - 1;
          return (
            <View key={status} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <Glyph
                  color={isAhead ? PALETTE.outline : PALETTE.teal}
                  name={isAhead ? 'radio-button-unchecked' : 'check-circle'}
                />
                {!isLast && (
                  <View style={[styles.line, index < at && styles.passed]} />
                )}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                <BodyText
                  kind={index === at ? 'label' : 'body'}
                  style={isAhead && styles.ahead}
                >
                  {isAhead ? t('followUp.notYet', { step: name }) : name}
                </BodyText>
                {index === at && (
                  <BodyText kind="note">{meaningOf(entry)}</BodyText>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}
