import { StyleSheet, View } from 'react-native';
import KeyboardScroll from '../device/KeyboardScroll.js';
import { COLUMN, SIZE } from '../theme.js';
import { InsetContext } from './insetContext.js';

const styles = StyleSheet.create({
  column: { ...COLUMN, flexGrow: 1, gap: SIZE.gap, padding: SIZE.gap },
  content: { flexGrow: 1 },
  scroll: { flex: 1 },
});

/** A scrolling column of panels. */
export default function ScrollingColumn({ children, columnRef, ref }) {
  return (
    <KeyboardScroll
      contentContainerStyle={styles.content}
      ref={ref}
      style={styles.scroll}
      tabIndex={0}
    >
      <View collapsable={false} ref={columnRef} style={styles.column}>
        <InsetContext value>{children}</InsetContext>
      </View>
    </KeyboardScroll>
  );
}
