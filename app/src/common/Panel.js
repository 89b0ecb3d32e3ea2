import { StyleSheet, View } from 'react-native';
import { PALETTE, RULED, SIZE } from '../theme.js';
import BodyText from './BodyText.js';

const styles = StyleSheet.create({
  heading: {
    ...RULED,
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
  },
  padded: { gap: SIZE.gutter, padding: SIZE.gutter },
  panel: { ...RULED, backgroundColor: PALETTE.surface },
  step: {
    backgroundColor: PALETTE.amber,
    borderRadius: 99,
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  stepText: { textAlign: 'center' },
  title: { flex: 1 },
});

/** A white section. `flush` leaves the padding to rows that run edge to edge. */
export default function Panel({ children, flush, step, title }) {
  return (
    <View style={styles.panel}>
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
      <View style={!flush && styles.padded}>{children}</View>
    </View>
  );
}
