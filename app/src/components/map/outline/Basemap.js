import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { toScreen, viewBounds } from '../camera.js';
import { MAP_COLORS } from '../colors.js';
import { placeLabels } from './labels.js';
import PlaceLabel from './PlaceLabel.js';
import Shapes from './Shapes.js';
import StreetLabel from './StreetLabel.js';
import { placeStreetLabels } from './streetLabels.js';
import Streets from './Streets.js';

// Closer than this, the counties' rough outlines would put streets in the sea.
const BLOCKS_FROM_ZOOM = 13;

const styles = StyleSheet.create({
  ground: { inset: 0, pointerEvents: 'none', position: 'absolute' },
});

/**
 * Land, streets and names for a camera. Names keep clear of `markers`, and on a
 * map that `isFixed`, which nobody pans, streets' names stay within it.
 */
function Basemap({
  children,
  height,
  isFixed,
  markers,
  tiles,
  width,
  x,
  y,
  zoom,
}) {
  // Names are laid out at each half step of zoom, not on every frame of a pinch.
  const step = isFixed ? zoom : Math.floor(zoom * 2) / 2;
  const [places, streets] = useMemo(() => {
    const camera = { x, y, zoom: step };
    const bounds = viewBounds(camera, { height, width });
    const { labels, taken } = placeLabels(camera, bounds, markers);
    return [
      labels,
      placeStreetLabels(tiles, { bounds, camera, isFixed, taken }),
    ];
  }, [height, isFixed, markers, step, tiles, width, x, y]);

  const [camera, size] = [
    { x, y, zoom },
    { height, width },
  ];
  const hasStreets = tiles.length > 0;
  const showsBlocks = hasStreets && zoom >= BLOCKS_FROM_ZOOM;
  return (
    <View aria-hidden style={styles.ground}>
      <Svg {...size}>
        <Rect
          {...size}
          fill={showsBlocks ? MAP_COLORS.block : MAP_COLORS.elsewhere}
        />
        {!showsBlocks && (
          <G
            transform={`translate(${width / 2} ${height / 2}) scale(${2 ** (zoom % 1)})`}
          >
            <Shapes
              {...size}
              hasStreets={hasStreets}
              x={x}
              y={y}
              zoom={Math.floor(zoom)}
            />
          </G>
        )}
        <Streets camera={camera} size={size} tiles={tiles} />
        {children}
        {streets.map((label) => (
          <StreetLabel
            key={label.key}
            label={label}
            {...toScreen(label, camera, size)}
          />
        ))}
        {places.map((label) => (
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

export default memo(Basemap);
