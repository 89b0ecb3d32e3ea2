import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTE, RAISED, SIZE } from '../theme.js';
import BodyText from './BodyText.js';
import useAnnouncement from './useAnnouncement.js';
import { t } from '../i18n.js';

const SHOWN_MS = 4000;
const ABOVE_SUBMIT_BAR = 88;

const styles = StyleSheet.create({
  text: { color: PALETTE.onBar },
  toast: {
    ...RAISED,
    alignSelf: 'center',
    backgroundColor: PALETTE.toast,
    borderRadius: SIZE.radius,
    maxWidth: '90%',
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SIZE.gap,
    pointerEvents: 'none',
    position: 'absolute',
  },
});

/** A snack bar. `message` is `{ text }`, a new object each time. */
export default function Toast({ message, onDone }) {
  const { bottom } = useSafeAreaInsets();
  const text = t(message.text);
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, onDone]);

  return (
    <View style={[styles.toast, { bottom: bottom + ABOVE_SUBMIT_BAR }]}>
      <BodyText style={styles.text}>{text}</BodyText>
    </View>
  );
}
