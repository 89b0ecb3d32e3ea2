import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../theme.js';
import BodyText from './BodyText.js';
import Glyph from './Glyph.js';
import useAnnouncement from './useAnnouncement.js';
import { t } from '../i18n.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: 4 },
  text: { color: PALETTE.red, flexShrink: 1 },
});

/** What is wrong with the control above it. */
export default function ErrorText({ id, message }) {
  const text = message && t(message);
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View style={styles.row}>
      <Glyph color={PALETTE.red} name="error" size={18} />
      <BodyText id={id} kind="note" style={styles.text}>
        {text}
      </BodyText>
    </View>
  );
}
