import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  line: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  spread: { justifyContent: 'space-between' },
});

/** Things side by side, which wrap when there is no room. */
export default function WrappingRow({ children, spread, style }) {
  return (
    <View style={[styles.line, spread && styles.spread, style]}>
      {children}
    </View>
  );
}
