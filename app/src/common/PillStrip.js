import { ScrollView, StyleSheet, View } from 'react-native';
import { PALETTE, RULED, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  pills: {
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 8,
  },
  strip: { ...RULED, backgroundColor: PALETTE.surface },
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
