import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});

/** Buttons that share a line, or stack when their text needs the room. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}
