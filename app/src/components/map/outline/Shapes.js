import { memo } from 'react';
import { Path } from 'react-native-svg';
import { intersect, toScreen, viewBounds } from '../camera.js';
import { MAP_COLORS } from '../colors.js';
import { counties, neighbors, texas, water } from './geography.js';

const GRID_FROM_ZOOM = 10;
const GRID_STEP = 64;
const STATE_LINE_UNTIL_ZOOM = 10;
const ORIGIN = { height: 0, width: 0 };

/** Close in, where no border or street is in sight, a grid shows that the map moves. */
function gridPath({ height, width }) {
  const reach = Math.ceil(Math.max(height, width) / 2 / GRID_STEP) * GRID_STEP;
  let path = '';
  for (let at = -reach; at <= reach; at += GRID_STEP) {
    path += `M${at} ${-reach}V${reach}M${-reach} ${at}H${reach}`;
  }
  return path;
}

/** Land, water and borders for a camera, drawn around the origin. */
function Shapes({ hasStreets, height, width, x, y, zoom }) {
  const camera = { x, y, zoom };
  const bounds = viewBounds(camera, { height, width });
  const toText = (point) => {
    const screen = toScreen(point, camera, ORIGIN);
    return `${screen.x.toFixed(1)} ${screen.y.toFixed(1)}`;
  };
  const pathOf = (shapes) =>
    shapes
      .filter((shape) => intersect(shape.bounds, bounds))
      .flatMap(({ rings }) =>
        rings.map((ring) => `M${ring.map(toText).join('L')}Z`),
      )
      .join('');

  const countyPath = pathOf(counties);
  const isClose = zoom >= GRID_FROM_ZOOM;
  return (
    <>
      <Path d={pathOf(water)} fill={MAP_COLORS.water} />
      <Path
        d={pathOf(neighbors)}
        fill={MAP_COLORS.elsewhere}
        stroke={MAP_COLORS.stateLine}
      />
      <Path d={countyPath} fill={MAP_COLORS.land} />
      {isClose && !hasStreets && (
        <Path
          d={gridPath({ height, width })}
          fill="none"
          stroke={MAP_COLORS.grid}
        />
      )}
      <Path
        d={countyPath}
        fill="none"
        stroke={MAP_COLORS.countyLine}
        strokeLinejoin="round"
        strokeWidth={zoom < 6 ? 0.5 : isClose ? 1.5 : 1}
      />
      {zoom < STATE_LINE_UNTIL_ZOOM && (
        <Path
          d={pathOf(texas)}
          fill="none"
          stroke={MAP_COLORS.border}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}

export default memo(Shapes);
