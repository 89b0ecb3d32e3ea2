import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, PALETTE, RULED, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  pills: { gap: 8, paddingHorizontal: SIZE.gutter, paddingVertical: 8 },
  strip: { ...COLUMN, ...RULED, backgroundColor: PALETTE.surface },
});

export default function PillStrip({ children }) {
  return (
    <View style={styles.strip}>
      <ScrollView
        contentContainerStyle={styles.pills}
        horizontal
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </View>
  );
}
