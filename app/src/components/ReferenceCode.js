import { StyleSheet, View } from 'react-native';
import Copy from '../common/Copy.js';
import { PALETTE, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: PALETTE.tealTint,
    borderRadius: SIZE.radius,
    padding: SIZE.gap,
  },
  code: { maxWidth: '100%', textAlign: 'center' },
});

/** A code to be noted down. */
export default function ReferenceCode({ code, label = 'Reference code' }) {
  return (
    <View style={styles.box}>
      <Copy kind="caption">{label}</Copy>
      <Copy
        kind="code"
        maxFontSizeMultiplier={1.4}
        selectable
        style={styles.code}
      >
        {code}
      </Copy>
    </View>
  );
}
