import { StyleSheet, View } from 'react-native';
import { SIZE, TONES } from '../theme.js';
import ActionButton from './ActionButton.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import useAnnouncement from './useAnnouncement.js';
import { useCorners } from './insetContext.js';

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  notice: {
    flexDirection: 'row',
    gap: SIZE.gap,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
  },
  words: { flex: 1, gap: 2 },
});

/**
 * A message that stays on screen. Errors and `live` ones are announced.
 * `actions` are the props of its buttons.
 */
export default function Notice({
  actions = [],
  children,
  icon,
  live,
  text,
  title,
  tone = 'info',
}) {
  const { icon: toneIcon, ink, tint } = TONES[tone];
  const shown = actions.filter(Boolean);
  useAnnouncement(
    (live || tone === 'bad') && [title, text].filter(Boolean).join('. '),
  );

  return (
    <View style={[styles.notice, useCorners(), { backgroundColor: tint }]}>
      <Glyph color={ink} name={icon ?? toneIcon} size={22} />
      <View style={styles.words}>
        {title && (
          <BodyText kind="label" style={{ color: ink }}>
            {title}
          </BodyText>
        )}
        {text && (
          <BodyText kind="note" selectable>
            {text}
          </BodyText>
        )}
        {children}
        {shown.length > 0 && (
          <View style={styles.actions}>
            {shown.map((action) => (
              <ActionButton key={action.title} look="outline" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
