import { StyleSheet, Text, View } from 'react-native';
import Glyph from '../../common/Glyph.js';
import { PALETTE, RAISED } from '../../theme.js';

export const MARKER_SIZE = 44;

const styles = StyleSheet.create({
  cases: {
    backgroundColor: PALETTE.red,
    borderRadius: 9,
    minWidth: 18,
    paddingHorizontal: 3,
    position: 'absolute',
    right: 0,
    top: 0,
  },
  digits: { fontWeight: '700', lineHeight: 18, textAlign: 'center' },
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

const Digits = ({ color, count, fontSize }) => (
  <Text
    allowFontScaling={false}
    selectable={false}
    style={[styles.digits, { color, fontSize }]}
  >
    {count}
  </Text>
);

function fillOf({ count, isClose, isSelected }) {
  if (isSelected) return PALETTE.amber;
  if (isClose) return PALETTE.inkMuted;
  return count === 1 ? PALETTE.teal : PALETTE.tealDark;
}

/** A marker as both kinds of map draw it: one business or a count, and its public `cases`. */
export default function MarkerBadge({ cases, count = 1, isClose, isSelected }) {
  const side = isSelected ? MARKER_SIZE : diameterOf(count);
  const color = isSelected ? PALETTE.onAmber : PALETTE.surface;
  const backgroundColor = fillOf({ count, isClose, isSelected });

  return (
    <View aria-hidden collapsable={false} style={styles.target}>
      <View
        style={[styles.disk, { backgroundColor, height: side, width: side }]}
      >
        {count === 1 ? (
          <Glyph color={color} name="storefront" size={side * 0.58} />
        ) : (
          <Digits
            color={color}
            count={count}
            fontSize={count > 9999 ? 11 : 14}
          />
        )}
      </View>
      {cases > 0 && (
        <View style={styles.cases}>
          <Digits color={PALETTE.surface} count={cases} fontSize={12} />
        </View>
      )}
    </View>
  );
}
