import { Button } from '@rneui/themed';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PALETTE, SIZE, TEXT } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';

const styles = StyleSheet.create({
  button: { gap: 8, minHeight: SIZE.touch, paddingHorizontal: SIZE.gap },
  danger: { backgroundColor: PALETTE.red },
  disabled: { backgroundColor: PALETTE.divider },
  outline: {
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.teal,
    borderWidth: 1,
  },
  solid: { backgroundColor: PALETTE.teal },
  text: { backgroundColor: PALETTE.clear },
  title: { ...TEXT.label, flexShrink: 1, textAlign: 'center' },
  // The focus ring is drawn outside the button.
  wrapper: { maxWidth: '100%', overflow: 'visible' },
});

const LOOKS = {
  danger: [styles.danger, PALETTE.surface],
  outline: [styles.outline, PALETTE.teal],
  solid: [styles.solid, PALETTE.surface],
  text: [styles.text, PALETTE.teal],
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
  const [background, ink] = LOOKS[look];
  const color = disabled ? PALETTE.ink : ink;
  return (
    <Button
      aria-busy={Boolean(busy)}
      aria-label={label ?? title}
      buttonStyle={[styles.button, background]}
      containerStyle={[styles.wrapper, style]}
      disabled={disabled}
      disabledStyle={styles.disabled}
      onPress={() => busy || onPress()}
      radius={SIZE.radius}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Glyph color={color} name={icon} size={20} />
      )}
      <BodyText style={[styles.title, { color }]}>{title}</BodyText>
    </Button>
  );
}
