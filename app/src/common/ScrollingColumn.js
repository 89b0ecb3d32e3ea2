import { RefreshControl, StyleSheet, View } from 'react-native';
import KeyboardScroll from '../device/KeyboardScroll.js';
import { COLUMN, SIZE } from '../theme.js';
import { InsetContext } from './insetContext.js';
import usePull from './usePull.js';

const styles = StyleSheet.create({
  column: { ...COLUMN, flexGrow: 1, gap: SIZE.gap, padding: SIZE.gap },
  content: { flexGrow: 1 },
  scroll: { flex: 1 },
});

/** A scrolling column of panels. Given `onRefresh`, it refreshes on a pull. */
export default function ScrollingColumn({
  children,
  columnRef,
  onRefresh,
  ref,
}) {
  const pull = usePull(onRefresh);
  return (
    <KeyboardScroll
      contentContainerStyle={styles.content}
      ref={ref}
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      style={styles.scroll}
      tabIndex={0}
    >
      <View collapsable={false} ref={columnRef} style={styles.column}>
        <InsetContext value>{children}</InsetContext>
      </View>
    </KeyboardScroll>
  );
}
