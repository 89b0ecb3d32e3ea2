import { Platform, StyleSheet, TextInput } from 'react-native';
import { PALETTE, SIZE, TEXT } from '../theme.js';

const styles = StyleSheet.create({
  box: {
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.outline,
    borderRadius: SIZE.radius,
    borderWidth: 1,
    color: TEXT.body.color,
    fontSize: TEXT.body.fontSize,
    minHeight: SIZE.touch,
    padding: SIZE.gap,
  },
  invalid: { borderColor: PALETTE.red },
  tall: { minHeight: 140, textAlignVertical: 'top' },
});

export default function InputBox({ invalid, label, style, ...props }) {
  return (
    <TextInput
      aria-invalid={invalid}
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={PALETTE.inkMuted}
      // A browser may send what is typed to its spelling service.
      spellCheck={Platform.OS === 'web' ? false : undefined}
      style={[
        styles.box,
        props.multiline && styles.tall,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}
