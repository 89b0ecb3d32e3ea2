import { Pressable, StyleSheet, View } from 'react-native';
import { PALETTE, RAISED, SIZE } from '../../../theme.js';
import { MAX_ZOOM, MIN_ZOOM } from '../camera.js';
import MaterialIcon from '../../../device/MaterialIcon.js';

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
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
  pressed: { backgroundColor: PALETTE.tealTint },
});

const MapButton = ({ disabled, icon, label, onPress }) => (
  <Pressable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    role="button"
    style={({ pressed }) => [styles.button, pressed && styles.pressed]}
  >
    <MaterialIcon
      aria-hidden
      color={disabled ? PALETTE.divider : PALETTE.ink}
      name={icon}
      size={22}
    />
  </Pressable>
);

export default function MapButtons({ onHome, onZoom, zoom }) {
  return (
    <View style={styles.column}>
      <MapButton
        disabled={zoom >= MAX_ZOOM}
        icon="add"
        label="Zoom in"
        onPress={() => onZoom(1)}
      />
      <MapButton
        disabled={zoom <= MIN_ZOOM}
        icon="remove"
        label="Zoom out"
        onPress={() => onZoom(-1)}
      />
      <MapButton icon="crop-free" label="Reset the view" onPress={onHome} />
    </View>
  );
}
