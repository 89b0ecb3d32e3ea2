import { StyleSheet, View } from 'react-native';
import KeyboardScroll from '../device/KeyboardScroll.js';
import { COLUMN, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  column: { ...COLUMN, gap: SIZE.gap, paddingBottom: SIZE.gap },
  scroll: { flex: 1 },
});

/** A scrolling column of panels. */
export default function ScrollingColumn({ children, columnRef, ref }) {
  return (
    <KeyboardScroll ref={ref} style={styles.scroll} tabIndex={0}>
      <View collapsable={false} ref={columnRef} style={styles.column}>
        {children}
      </View>
    </KeyboardScroll>
  );
}
