import { ActivityIndicator, StyleSheet } from 'react-native';
import { PALETTE, SIZE, TEXT } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: SIZE.radius,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.touch,
    paddingHorizontal: SIZE.gap,
    paddingVertical: 8,
  },
  danger: { backgroundColor: PALETTE.red },
  disabled: { backgroundColor: PALETTE.divider },
  outline: {
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.outline,
    borderWidth: 1,
  },
  solid: { backgroundColor: PALETTE.teal },
  title: { ...TEXT.label, flexShrink: 1, textAlign: 'center' },
});

const LOOKS = {
  danger: [styles.danger, PALETTE.surface],
  disabled: [styles.disabled, PALETTE.inkMuted],
  outline: [styles.outline, PALETTE.teal],
  solid: [styles.solid, PALETTE.surface],
  text: [null, PALETTE.teal],
};

export default function ActionButton({
  busy,
  disabled,
  icon,
  label,
  look = 'solid',
  onPress,
  style,
  title,
}) {
  const [background, color] = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tappable
      aria-busy={Boolean(busy)}
      aria-label={label ?? title}
      disabled={Boolean(disabled)}
      onPress={() => busy || onPress()}
      style={[styles.button, background, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Glyph color={color} name={icon} size={20} />
      )}
      <BodyText style={[styles.title, { color }]}>{title}</BodyText>
    </Tappable>
  );
}
