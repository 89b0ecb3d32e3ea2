import { Pressable, StyleSheet } from 'react-native';
import { shielded } from './TapShield.js';

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  target: { minHeight: 44, minWidth: 44 },
});

/**
 * A button of any look that is large enough for a thumb and shows a press. A
 * double tap counts once, unless it `repeats`.
 */
export default function Tappable({ onPress, repeats, style, ...props }) {
  return (
    <Pressable
      onPress={repeats ? onPress : shielded(onPress)}
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
