import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const SIDE = 216;

const styles = StyleSheet.create({
  code: { alignSelf: 'center' },
});

/** Black on white in either appearance, since that is what scanners read. */
export default function QrCode({ label, text }) {
  const { data, size } = encode(text, { border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible aria-label={label} role="img" style={styles.code}>
      <Svg height={SIDE} viewBox={`0 0 ${size} ${size}`} width={SIDE}>
        <Rect fill="white" height={size} width={size} />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
