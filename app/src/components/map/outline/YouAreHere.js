import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n.js';
import { PALETTE, RAISED } from '../../../theme.js';
import { MARKER_SIZE } from '../MarkerBadge.js';

const DOT = 18;
const RING = MARKER_SIZE + 16;

const styles = StyleSheet.create({
  dot: {
    ...RAISED,
    backgroundColor: PALETTE.amber,
    borderColor: PALETTE.ink,
    borderRadius: DOT / 2,
    borderWidth: 3,
    height: DOT,
    width: DOT,
  },
  ring: {
    alignItems: 'center',
    borderColor: PALETTE.amber,
    borderRadius: RING / 2,
    borderWidth: 4,
    height: RING,
    justifyContent: 'center',
    margin: -RING / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: RING,
  },
});

/** It lies under the markers, and its ring shows around one that covers the dot. */
export default function YouAreHere({ x, y }) {
  return (
    <View
      accessible
      aria-label={t('map.youAreHere')}
      role="img"
      style={[styles.ring, { left: x, top: y }]}
    >
      <View style={styles.dot} />
    </View>
  );
}
