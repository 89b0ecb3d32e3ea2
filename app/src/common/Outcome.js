import { StyleSheet, View } from 'react-native';
import { PALETTE, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import IconDisc from './IconDisc.js';
import useAnnouncement from './useAnnouncement.js';
import { useCorners } from './insetContext.js';

const styles = StyleSheet.create({
  centered: { maxWidth: '100%', textAlign: 'center' },
  outcome: {
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    gap: SIZE.gap,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
});

/** An empty, failed or finished state: what happened, and what to do next. */
export default function Outcome({ children, icon, text, title, tone }) {
  useAnnouncement(title);
  return (
    <View style={[styles.outcome, useCorners()]}>
      <IconDisc icon={icon} size={72} tone={tone} />
      <BodyText heading={2} kind="title" style={styles.centered}>
        {title}
      </BodyText>
      {text && <BodyText style={styles.centered}>{text}</BodyText>}
      {children}
    </View>
  );
}
