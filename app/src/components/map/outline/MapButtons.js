import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import GlyphButton from '../../../common/GlyphButton.js';
import { t } from '../../../i18n.js';
import { PALETTE, RAISED, SIZE } from '../../../theme.js';
import { MAX_ZOOM, MIN_ZOOM } from '../camera.js';

const styles = StyleSheet.create({
  button: { backgroundColor: PALETTE.surface },
  column: {
    ...RAISED,
    backgroundColor: PALETTE.divider,
    borderRadius: SIZE.radius,
    gap: 1,
    overflow: 'hidden',
    position: 'absolute',
    right: 8,
    top: 8,
  },
});

const MapButton = (props) => (
  <GlyphButton
    color={props.disabled ? PALETTE.outline : PALETTE.ink}
    repeats
    style={styles.button}
    {...props}
  />
);

export default memo(function MapButtons({ onHome, onZoom, zoom }) {
  return (
    <View style={styles.column}>
      <MapButton
        disabled={zoom >= MAX_ZOOM}
        icon="add"
        label={t('map.zoomIn')}
        onPress={() => onZoom(1)}
      />
      <MapButton
        disabled={zoom <= MIN_ZOOM}
        icon="remove"
        label={t('map.zoomOut')}
        onPress={() => onZoom(-1)}
      />
      <MapButton icon="crop-free" label={t('map.reset')} onPress={onHome} />
    </View>
  );
});
