import { Platform, StyleSheet } from 'react-native';
import { PALETTE } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import Tappable from './Tappable.js';

const styles = StyleSheet.create({
  on: { backgroundColor: PALETTE.teal, borderColor: PALETTE.teal },
  pill: {
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.outline,
    borderRadius: 99,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 14,
  },
});

// A toggle button is "pressed" in a browser and "selected" on a phone.
const STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** A filter that is on or off. */
export default function Pill({ icon, on, onPress, title }) {
  const color = on ? PALETTE.surface : PALETTE.ink;
  const shownIcon = on ? 'check' : icon;
  return (
    <Tappable
      aria-label={title}
      onPress={onPress}
      style={[styles.pill, on && styles.on]}
      {...{ [STATE]: on }}
    >
      {shownIcon && (
        <Glyph color={on ? color : PALETTE.teal} name={shownIcon} size={18} />
      )}
      <BodyText kind="note" style={{ color }}>
        {title}
      </BodyText>
    </Tappable>
  );
}
