// Each county's roads are cut into tiles once, at import. A tile that spans
// counties is put together from theirs when it is asked for.
import { clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { boundsOf, project } from '../../../rules/geometry.js';
import {
  MAX_TILE_ZOOM,
  STREET_KINDS,
  TILE_EXTENT,
  tileId,
  tilesOver,
} from '../../../rules/streetTiles.js';

/** By the Bureau's MTFCC. Its other classes are parking lots, jeep trails and the like. */
const KINDS = {
  S1100: 'freeway',
  S1200: 'highway',
  S1400: 'street',
  S1630: 'ramp',
  S1640: 'street',
  S1710: 'path',
  S1720: 'path',
  S1730: 'lane',
  S1740: 'lane',
  S1820: 'path',
  S1830: 'path',
};

const FIRST_ZOOM = {
  freeway: 4,
  highway: 7,
  lane: 14,
  path: 14,
  ramp: 12,
  street: 10,
};
// The Bureau does not tell an avenue from a side street, but its length does.
// Until every street is shown, one must span this share of a tile.
const EVERY_STREET_ZOOM = 13;
const LEAST_SPAN = 1 / 10;

// In a tile's units.
const TOLERANCE = 2;
// This much JSON compresses to under 30 KB.
const MAX_TILE_BYTES = 60_000;

const rank = ({ kind }) => STREET_KINDS.indexOf(kind);

/** As many of the most important streets as a tile has room for, as JSON. */
function fitted(streets) {
  let room = MAX_TILE_BYTES;
  const texts = streets
    .toSorted((a, b) => rank(a) - rank(b))
    .map((street) => JSON.stringify(street))
    .filter((text) => (room -= Buffer.byteLength(text) + 1) >= 0);
  return `[${texts.join()}]`;
}

/** The reply for a tile, from each county's stored part of it. */
export function joinTile(parts) {
  const streets =
    parts.length === 1
      ? parts[0]
      : fitted(parts.flatMap((part) => JSON.parse(part)));
  return `{"streets":${streets}}`;
}

const simplified = (points, z) =>
  simplify(points, TOLERANCE / TILE_EXTENT / 2 ** z);

function toRoad(cells, line) {
  const points = simplified(line.map(project), MAX_TILE_ZOOM);
  const bounds = boundsOf(points);
  return {
    bounds,
    kind: KINDS[cells.MTFCC],
    // The Bureau writes "I- 35".
    name: cells.FULLNAME.replace(/\bI- /, 'I-'),
    points,
    span: Math.hypot(bounds.right - bounds.left, bounds.bottom - bounds.top),
  };
}

const isShown = ({ kind, span }, z) =>
  z >= FIRST_ZOOM[kind] &&
  (kind !== 'street' || z >= EVERY_STREET_ZOOM || span * 2 ** z >= LEAST_SPAN);

/** Yields `[tile, lines]` for each tile that a road crosses. A line is x, y, x, y… */
function* cut({ bounds, points }, z) {
  const scale = TILE_EXTENT * 2 ** z;
  const line = simplified(points, z).map(({ x, y }) => [x * scale, y * scale]);
  for (const tile of tilesOver(bounds, z)) {
    const [left, top] = [tile.x * TILE_EXTENT, tile.y * TILE_EXTENT];
    const lines = clipPolyline(line, [
      left,
      top,
      left + TILE_EXTENT,
      top + TILE_EXTENT,
    ]).map((part) => {
      const flat = [];
      for (const [x, y] of part)
        flat.push(Math.round(x - left), Math.round(y - top));
      return flat;
    });
    if (lines.length > 0) yield [tileId(tile), lines];
  }
}

/** Yields the rows of `streetTiles`. In a tile, roads of one kind and name are one street. */
function* tileRows(roads) {
  for (let z = 0; z <= MAX_TILE_ZOOM; z += 1) {
    const tiles = new Map();
    for (const road of roads.filter((one) => isShown(one, z))) {
      const { kind, name } = road;
      for (const [tile, lines] of cut(road, z)) {
        if (!tiles.has(tile)) tiles.set(tile, new Map());
        const streets = tiles.get(tile);
        if (!streets.has(kind + name))
          streets.set(kind + name, { kind, lines: [], name });
        streets.get(kind + name).lines.push(...lines);
      }
    }
    for (const [tile, streets] of tiles) {
      yield { streets: fitted([...streets.values()]), tile };
    }
  }
}

/** Turns the rows of a ROADS file into those of `streetTiles`, and counts the `used`. */
export async function readTiles(rows) {
  const roads = [];
  const counts = { rows: 0, used: 0 };
  for await (const { cells, lines } of rows) {
    counts.rows += 1;
    if (!KINDS[cells.MTFCC] || lines.length === 0) continue;
    counts.used += 1;
    roads.push(...lines.map((line) => toRoad(cells, line)));
  }
  return { ...counts, stored: tileRows(roads.sort((a, b) => b.span - a.span)) };
}
