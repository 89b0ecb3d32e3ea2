import { StyleSheet, View } from 'react-native';
import { PALETTE, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import { useCorners } from './insetContext.js';

const styles = StyleSheet.create({
  // The last row's rule is tucked out of sight.
  flush: { marginBottom: -1 },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    marginBottom: -4,
    paddingHorizontal: SIZE.gutter,
    paddingTop: SIZE.gutter,
  },
  padded: { gap: SIZE.gutter, padding: SIZE.gutter },
  panel: { backgroundColor: PALETTE.surface },
  step: {
    backgroundColor: PALETTE.amber,
    borderRadius: 99,
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  stepText: { color: PALETTE.onAmber, textAlign: 'center' },
  title: { flex: 1 },
});

/** A section. `flush` leaves the padding to rows that run from side to side. */
export default function Panel({ children, flush, step, title }) {
  return (
    <View style={[styles.panel, useCorners()]}>
      {title && (
        <View style={styles.heading}>
          {step && (
            <View aria-hidden style={styles.step}>
              <BodyText kind="label" style={styles.stepText}>
                {step}
              </BodyText>
            </View>
          )}
          <BodyText heading={2} kind="subtitle" style={styles.title}>
            {title}
          </BodyText>
        </View>
      )}
      <View style={flush ? styles.flush : styles.padded}>{children}</View>
    </View>
  );
}
