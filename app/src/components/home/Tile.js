import { StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import Glyph from '../../common/Glyph.js';
import IconDisc from '../../common/IconDisc.js';
import Tappable from '../../common/Tappable.js';
import { PALETTE, RAISED, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  tile: {
    ...RAISED,
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    borderRadius: SIZE.radius,
    flexDirection: 'row',
    gap: SIZE.gap,
    marginHorizontal: SIZE.gap,
    paddingHorizontal: SIZE.gap,
    paddingVertical: 20,
  },
  words: { flex: 1, gap: 2 },
});

export default function Tile({ detail, icon, onPress, title, tone }) {
  return (
    <Tappable
      aria-label={`${title}. ${detail}`}
      onPress={onPress}
      style={styles.tile}
    >
      <IconDisc icon={icon} size={56} tone={tone} />
      <View style={styles.words}>
        <BodyText kind="subtitle">{title}</BodyText>
        <BodyText kind="caption">{detail}</BodyText>
      </View>
      <Glyph color={PALETTE.inkMuted} name="chevron-right" />
    </Tappable>
  );
}
