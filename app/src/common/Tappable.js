import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  target: { minHeight: 44, minWidth: 44 },
});

/** A button of any look that is large enough for a thumb and shows a press. */
export default function Tappable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
