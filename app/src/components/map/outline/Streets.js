import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { TILE_EXTENT, tileId } from '../../../../../rules/streetTiles.js';
import { scaleAt, toScreen } from '../camera.js';
import { MAP_COLORS } from '../colors.js';

const { freeway, freewayEdge, highway, street, streetEdge } = MAP_COLORS;

// Lowest first. `width` is in screen points at zoom 16, and `least` when far out.
const LOOKS = {
  path: { edge: streetEdge, least: 1, width: 1 },
  lane: { edge: streetEdge, fill: street, least: 1, width: 3 },
  ramp: { edge: freewayEdge, fill: highway, least: 0.6, width: 4 },
  street: { edge: streetEdge, fill: street, least: 0.8, width: 8 },
  highway: { edge: freewayEdge, fill: highway, least: 0.8, width: 10 },
  freeway: { edge: freewayEdge, fill: freeway, least: 1.6, width: 11 },
};
const GROWTH_PER_ZOOM = 1.7;
const EDGE = 0.7;
// A narrower street is one line, in the color of its edges.
const LEAST_FILLED = 2;

const Lines = memo(function Lines({ kind, streets, ...stroke }) {
  const path = streets
    .filter((one) => one.kind === kind)
    .flatMap(({ lines }) => lines.map((line) => `M${line.join(' ')}`))
    .join('');
  return path ? (
    <Path
      d={path}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...stroke}
    />
  ) : null;
});

/** Every edge is drawn before any surface, so that streets join where they meet. */
export default function Streets({ camera, size, tiles }) {
  const widthOf = ({ least, width }) =>
    Math.max(least, width * GROWTH_PER_ZOOM ** (camera.zoom - 16));
  const isFilled = (look) => look.fill && widthOf(look) >= LEAST_FILLED;
  const looks = Object.entries(LOOKS);
  const layers = {
    edges: looks.map(([kind, look]) => [
      kind,
      look.edge,
      widthOf(look) + (isFilled(look) ? 2 * EDGE : 0),
    ]),
    surfaces: looks
      .filter(([, look]) => isFilled(look))
      .map(([kind, look]) => [kind, look.fill, widthOf(look)]),
  };

  return Object.entries(layers).flatMap(([layer, strokes]) =>
    tiles.map((tile) => {
      const side = 2 ** -tile.z;
      const { x, y } = toScreen(
        { x: tile.x * side, y: tile.y * side },
        camera,
        size,
      );
      const scale = (side * scaleAt(camera.zoom)) / TILE_EXTENT;
      return (
        <G
          key={`${layer} ${tileId(tile)}`}
          transform={`translate(${x} ${y}) scale(${scale})`}
        >
          {strokes.map(([kind, color, width]) => (
            <Lines
              key={kind}
              kind={kind}
              streets={tile.streets}
              stroke={color}
              strokeWidth={width / scale}
            />
          ))}
        </G>
      );
    }),
  );
}
