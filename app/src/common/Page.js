import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTE } from '../theme.js';
import TopBar from './TopBar.js';

const styles = StyleSheet.create({
  body: { flex: 1 },
  page: { backgroundColor: PALETTE.backdrop, flex: 1 },
});

/** A screen's frame: the top bar, and a body clear of notches and the home bar. */
export default function Page({ action, belowTitle, children, leading, title }) {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <TopBar action={action} leading={leading} title={title}>
        {belowTitle}
      </TopBar>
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
