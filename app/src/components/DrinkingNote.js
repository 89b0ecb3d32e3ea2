import { StyleSheet, View } from 'react-native';
import BodyText from '../common/BodyText.js';
import Glyph from '../common/Glyph.js';
import { PALETTE, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: PALETTE.amber,
    flexDirection: 'row',
    gap: SIZE.gutter,
    padding: SIZE.gutter,
  },
  words: { flex: 1 },
});

export default function DrinkingNote() {
  return (
    <View style={styles.banner}>
      <Glyph color={PALETTE.ink} name="local-taxi" size={32} />
      <View style={styles.words}>
        <BodyText kind="label">Please drink responsibly</BodyText>
        <BodyText kind="note">
          Know your limit, plan a sober ride home, and never buy for anyone
          under 21.
        </BodyText>
      </View>
    </View>
  );
}
