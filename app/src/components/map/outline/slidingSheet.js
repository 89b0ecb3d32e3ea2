import { Platform, StyleSheet } from 'react-native';
import { scaleAt, toScreen } from '../camera.js';

const MARGIN = 128;

const styles = StyleSheet.create({
  sheet: {
    left: -MARGIN,
    pointerEvents: 'box-none',
    position: 'absolute',
    top: -MARGIN,
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});

/**
 * The map is drawn on a `sheet` that is larger than the view, for a camera at the
 * nearest point of a lattice: the `anchor`. Between those points, a pan changes
 * only the `style`, which slides the sheet.
 */
export default function slidingSheet(camera, { height, width }) {
  const step = MARGIN / scaleAt(Math.floor(camera.zoom));
  const snap = (value) => Math.round(value / step) * step;
  const anchor = { x: snap(camera.x), y: snap(camera.y), zoom: camera.zoom };
  const sheet = { height: height + 2 * MARGIN, width: width + 2 * MARGIN };
  const { x, y } = toScreen(anchor, camera, { height: 0, width: 0 });
  const transform = [{ translateX: x }, { translateY: y }];
  return { anchor, sheet, style: [styles.sheet, sheet, { transform }] };
}
