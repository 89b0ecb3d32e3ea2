import { StyleSheet } from 'react-native';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default function GlyphButton({
  color,
  icon,
  label,
  labeled,
  style,
  ...props
}) {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...props}>
      <Glyph color={color} name={icon} />
      {labeled && (
        <BodyText kind="caption" maxFontSizeMultiplier={1.3} style={{ color }}>
          {label}
        </BodyText>
      )}
    </Tappable>
  );
}
