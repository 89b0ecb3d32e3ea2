import { Platform, StyleSheet, View } from 'react-native';
import { scaleAt, toScreen } from '../camera.js';
import Sheet from './Sheet.js';

// The map is drawn around the nearest point of a lattice, on a sheet that is
// this much larger than the view. Between those points, a pan only slides it.
export const MARGIN = 128;

const styles = StyleSheet.create({
  sheet: {
    left: -MARGIN,
    pointerEvents: 'none',
    position: 'absolute',
    top: -MARGIN,
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});

export function anchorOf({ x, y, zoom }) {
  const step = MARGIN / scaleAt(Math.floor(zoom));
  const snap = (value) => Math.round(value / step) * step;
  return { x: snap(x), y: snap(y), zoom };
}

/** What lies under the markers of a map that can be panned. */
export default function Basemap({ camera, size, ...content }) {
  const anchor = anchorOf(camera);
  const { x, y } = toScreen(anchor, camera, { height: 0, width: 0 });
  // Letters blur between pixels.
  const transform = [
    { translateX: Math.round(x) },
    { translateY: Math.round(y) },
  ];
  return (
    <View aria-hidden style={[styles.sheet, { transform }]}>
      <Sheet
        {...anchor}
        {...content}
        height={size.height + 2 * MARGIN}
        width={size.width + 2 * MARGIN}
      />
    </View>
  );
}
