import { StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { REPAINTS_BY_ITSELF } from '../device/appearance.js';
import { PALETTE } from '../theme.js';
import TopBar from './TopBar.js';

const styles = StyleSheet.create({
  body: { flex: 1 },
  page: { backgroundColor: PALETTE.backdrop, flex: 1 },
});

/** A screen's frame: the top bar, whose props it takes, and a body clear of notches and the home bar. */
export default function Page({ belowTitle, children, ...bar }) {
  const { bottom, left, right } = useSafeAreaInsets();
  // A new key makes the views again, while the screen above keeps its state.
  const scheme = useColorScheme();
  return (
    <View key={REPAINTS_BY_ITSELF ? null : scheme} style={styles.page}>
      <TopBar {...bar}>{belowTitle}</TopBar>
      <View
        role="main"
        style={[
          styles.body,
          { marginBottom: bottom, marginLeft: left, marginRight: right },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
