import { StyleSheet, View } from 'react-native';
import BodyText from '../common/BodyText.js';
import Glyph from '../common/Glyph.js';
import { t } from '../i18n.js';
import { PALETTE, SIZE } from '../theme.js';

const styles = StyleSheet.create({
  // It keeps to the foot of the screen, so that a notice arriving above moves nothing.
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZE.gutter,
    marginTop: 'auto',
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 4,
  },
  title: { fontWeight: '600' },
  words: { flex: 1 },
});

export default function DrinkingNote() {
  return (
    <View style={styles.banner}>
      <Glyph color={PALETTE.inkMuted} name="local-taxi" />
      <View style={styles.words}>
        <BodyText kind="note" style={styles.title}>
          {t('home.drinking.title')}
        </BodyText>
        <BodyText kind="caption">{t('home.drinking.text')}</BodyText>
      </View>
    </View>
  );
}
