import { ActivityIndicator, StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import Tappable from '../../common/Tappable.js';
import { CARD, PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: CARD.borderRadius,
    height: 56,
    justifyContent: 'center',
    width: 56,
  },
  tile: {
    ...CARD,
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    flexDirection: 'row',
    gap: SIZE.gap,
    minHeight: 96,
    padding: SIZE.gutter,
  },
  words: { flex: 1, gap: 2 },
});

const LOOKS = {
  amber: [PALETTE.amber, PALETTE.onAmber],
  ink: [PALETTE.toast, PALETTE.onBar],
  teal: [PALETTE.teal, PALETTE.surface],
};

/** One of Home's three jobs. It is `busy` while its screen is still on the way. */
export default function Tile({ busy, detail, icon, look, onPress, title }) {
  const [backgroundColor, color] = LOOKS[look];
  return (
    <Tappable
      aria-busy={busy}
      aria-label={`${title}. ${detail}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.badge, { backgroundColor }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Glyph color={color} name={icon} size={30} />
        )}
      </View>
      <View style={styles.words}>
        <BodyText kind="subtitle">{title}</BodyText>
        <BodyText kind="caption">{detail}</BodyText>
      </View>
      <Glyph color={PALETTE.inkMuted} name="chevron-right" />
    </Tappable>
  );
}
