import { StyleSheet, View } from 'react-native';
import { TONES } from '../theme.js';
import Glyph from './Glyph.js';

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: 99, justifyContent: 'center' },
});

/** An icon on a tinted disc. */
export default function IconDisc({ icon, size = 44, tone = 'info' }) {
  const { ink, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: tint, height: size, width: size },
      ]}
    >
      <Glyph color={ink} name={icon} size={Math.round(size * 0.55)} />
    </View>
  );
}
