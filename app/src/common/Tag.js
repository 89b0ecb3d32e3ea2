import { StyleSheet, View } from 'react-native';
import { TONES } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: 6,
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});

/** A status in a word and an icon, so that it never rests on color alone. */
export default function Tag({ icon, text, tone }) {
  const { icon: toneIcon, ink, tint } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Glyph color={ink} name={icon ?? toneIcon} size={16} />
      <BodyText kind="caption" style={[styles.text, { color: ink }]}>
        {text}
      </BodyText>
    </View>
  );
}
