import { StyleSheet, Text, View } from 'react-native';
import { PALETTE, RAISED } from '../../theme.js';
import MaterialIcon from '../../device/MaterialIcon.js';

export const MARKER_SIZE = 44;

const styles = StyleSheet.create({
  count: { fontSize: 14, fontWeight: '700' },
  disk: {
    ...RAISED,
    alignItems: 'center',
    borderColor: PALETTE.surface,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    justifyContent: 'center',
  },
  target: {
    alignItems: 'center',
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
});

/** A disk grows with the digits of its count. */
const diameterOf = (count) =>
  count === 1 ? 30 : Math.min(28 + 4 * String(count).length, MARKER_SIZE);

/** A marker as both kinds of map draw it: one business, or a count. */
export default function MarkerBadge({ count = 1, isSelected = false }) {
  const side = isSelected ? MARKER_SIZE : diameterOf(count);
  const color = isSelected ? PALETTE.onAmber : PALETTE.surface;
  const backgroundColor = isSelected
    ? PALETTE.amber
    : count === 1
      ? PALETTE.teal
      : PALETTE.tealDark;

  return (
    <View aria-hidden collapsable={false} style={styles.target}>
      <View
        style={[styles.disk, { backgroundColor, height: side, width: side }]}
      >
        {count === 1 ? (
          <MaterialIcon color={color} name="storefront" size={side * 0.58} />
        ) : (
          <Text
            allowFontScaling={false}
            selectable={false}
            style={[styles.count, { color }]}
          >
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}
