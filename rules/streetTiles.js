/** The closest tiles, which have every street. A closer view enlarges them. */
export const MAX_TILE_ZOOM = 14;

/** Positions in a tile run from 0 to this, from its top left corner. */
export const TILE_EXTENT = 2048;

/** The most important first. */
export const STREET_KINDS = [
  'freeway',
  'highway',
  'street',
  'ramp',
  'lane',
  'path',
];

/** The `{x, y}` of the tiles at zoom `z` that projected bounds touch. */
export function tilesOver({ bottom, left, right, top }, z) {
  const at = (position) =>
    Math.min(Math.max(Math.floor(position * 2 ** z), 0), 2 ** z - 1);
  const tiles = [];
  for (let x = at(left); x <= at(right); x += 1) {
    for (let y = at(top); y <= at(bottom); y += 1) tiles.push({ x, y, z });
  }
  return tiles;
}

export const tileId = ({ x, y, z }) => `${z}/${x}/${y}`;
