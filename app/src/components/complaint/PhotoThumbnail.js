import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import BodyText from '../../common/BodyText.js';
import GlyphButton from '../../common/GlyphButton.js';
import { photoUri } from '../../device/photos.js';
import { t } from '../../i18n.js';
import { PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
  blank: { flex: 1, justifyContent: 'flex-end', padding: 4 },
  frame: {
    backgroundColor: PALETTE.backdrop,
    borderRadius: SIZE.radius,
    height: 90,
    overflow: 'hidden',
    width: 90,
  },
  photo: { height: '100%', width: '100%' },
  remove: {
    backgroundColor: PALETTE.scrim,
    borderBottomLeftRadius: 22,
    position: 'absolute',
    right: 0,
    top: 0,
  },
});

export default function PhotoThumbnail({ name, number, onRemove }) {
  // Null when there is no picture to draw, as for a HEIC in most browsers.
  const [uri, setUri] = useState();
  useEffect(() => {
    photoUri(name).then(setUri, () => setUri(null));
  }, [name]);
  const label = t('photos.numbered', { number });

  return (
    <View style={styles.frame}>
      {uri && (
        <Image
          accessibilityLabel={label}
          accessible
          onError={() => setUri(null)}
          source={{ uri }}
          style={styles.photo}
        />
      )}
      {uri === null && (
        <View accessible aria-label={label} role="img" style={styles.blank}>
          <BodyText kind="caption" maxFontSizeMultiplier={1}>
            {t('photos.noPreview')}
          </BodyText>
        </View>
      )}
      <GlyphButton
        color={PALETTE.onBar}
        icon="close"
        label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}
