import { StyleSheet, View } from 'react-native';
import { PALETTE, SIZE } from '../theme.js';
import Copy from './Copy.js';
import Medallion from './Medallion.js';
import useAnnouncement from './useAnnouncement.js';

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
    <View style={styles.outcome}>
      <Medallion icon={icon} size={72} tone={tone} />
      <Copy heading={2} kind="title" style={styles.centered}>
        {title}
      </Copy>
      {text && <Copy style={styles.centered}>{text}</Copy>}
      {children}
    </View>
  );
}
