import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { contains, scaleAt, toScreen, viewBounds } from '../camera.js';
import { MAP_COLORS } from '../colors.js';
import { placeLabels } from './labels.js';
import PlaceLabel from './PlaceLabel.js';
import Shapes from './Shapes.js';

// Shapes and labels are worked out for the nearest point of a lattice, for an
// area larger than the view. Between those points, a pan only shifts them.
const LATTICE = 256;
const LABEL_MARGIN = 60;

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: MAP_COLORS.elsewhere,
    inset: 0,
    pointerEvents: 'none',
    position: 'absolute',
  },
});

function anchorOf(camera) {
  const zoom = Math.floor(camera.zoom * 2) / 2;
  const step = LATTICE / scaleAt(Math.floor(zoom));
  const snap = (value) => Math.round(value / step) * step;
  return { x: snap(camera.x), y: snap(camera.y), zoom };
}

/** Counties and town names, which keep clear of `markers`. It loads nothing. */
export default function Basemap({ camera, children, markers, size }) {
  const { x, y, zoom } = anchorOf(camera);
  const width = size.width + 2 * LATTICE;
  const height = size.height + 2 * LATTICE;

  const labels = useMemo(
    () =>
      placeLabels(
        { x, y, zoom },
        viewBounds({ x, y, zoom }, { height, width }),
        markers,
      ),
    [height, markers, width, x, y, zoom],
  );

  const inView = viewBounds(camera, size, LABEL_MARGIN);
  const shift = toScreen({ x, y }, camera, size);
  const growth = 2 ** (camera.zoom - Math.floor(zoom));

  return (
    <View aria-hidden style={styles.sheet}>
      <Svg height={size.height} width={size.width}>
        <G transform={`translate(${shift.x} ${shift.y}) scale(${growth})`}>
          <Shapes
            height={height}
            width={width}
            x={x}
            y={y}
            zoom={Math.floor(zoom)}
          />
        </G>
        {children}
        {labels
          .filter((label) => contains(inView, label))
          .map((label) => (
            <PlaceLabel
              key={`${label.text} ${label.x}`}
              label={label}
              {...toScreen(label, camera, size)}
            />
          ))}
      </Svg>
    </View>
  );
}
