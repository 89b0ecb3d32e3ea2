import { StyleSheet, View } from 'react-native';
import { PALETTE, RULED, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  entry: {
    ...RULED,
    backgroundColor: PALETTE.surface,
    gap: 6,
    padding: SIZE.gutter,
  },
});

/** One item of a list that is read, not tapped. */
export default function StaticRow({ children }) {
  return <View style={styles.entry}>{children}</View>;
}
