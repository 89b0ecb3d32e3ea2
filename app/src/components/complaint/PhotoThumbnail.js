import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import GlyphButton from '../../common/GlyphButton.js';
import { photoUri } from '../../device/photos.js';
import { PALETTE, SIZE } from '../../theme.js';

const styles = StyleSheet.create({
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
  const [uri, setUri] = useState();
  useEffect(() => {
    photoUri(name).then(setUri, () => {});
  }, [name]);

  return (
    <View style={styles.frame}>
      {uri && (
        <Image
          accessibilityLabel={`Photo ${number}`}
          accessible
          source={{ uri }}
          style={styles.photo}
        />
      )}
      <GlyphButton
        color={PALETTE.surface}
        icon="close"
        label={`Remove photo ${number}`}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}
