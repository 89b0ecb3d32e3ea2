// The world is divided into squares, and a street is named once in each. So a
// pan leaves names where they are. Positions here are in screen points, counted
// from the world's corner.
import { clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { STREET_KINDS, TILE_EXTENT } from '../../../../../rules/streetTiles.js';
import { scaleAt } from '../camera.js';
import Occupancy from './Occupancy.js';

const SQUARE = 240;
// A name may reach this far out of its square.
const OVERHANG = 16;
// A street that strays less than this from a name's baseline counts as straight.
const STRAIGHT = 4;
const SLIDE = 20;
const NAMED_FROM_ZOOM = {
  freeway: 12,
  highway: 12,
  lane: 17,
  path: 17,
  street: 13,
};

/** Routes that get a shield: [pattern, what it reads, from which zoom]. */
const SHIELDS = [
  [/^I-(\d+\w?)$/, 'I-$1', 6],
  [/^US Hwy (\d+\w?)$/, 'US $1', 8],
  [/^State Hwy (\d+\w?)$/, 'TX $1', 10],
  [/^State (Loop|Spur) (\d+)$/, '$1 $2', 11],
];

/** How a street is named at a zoom, or nothing if it is not. */
function letteringOf({ kind, name }, zoom) {
  const [pattern, form, from = NAMED_FROM_ZOOM[kind]] =
    SHIELDS.find(([route]) => route.test(name)) ?? [];
  if (!name || !(zoom >= from)) return undefined;
  const text = pattern ? name.replace(pattern, form) : name;
  const fontSize = pattern ? 10 : zoom < 16 ? 11 : 12;
  const width = text.length * fontSize * 0.56 + 10;
  return { fontSize, isShield: Boolean(pattern), text, width };
}

/** Boxes as `[left, top, right, bottom]`. */
function squaresOver([left, top, right, bottom]) {
  const squares = [];
  for (let x = left - (left % SQUARE); x < right; x += SQUARE) {
    for (let y = top - (top % SQUARE); y < bottom; y += SQUARE) {
      const [near, far] = [-OVERHANG, SQUARE + OVERHANG];
      squares.push([x + near, y + near, x + far, y + far].map(Math.round));
    }
  }
  return squares;
}

/** A street's lines with their gentle bends taken out, as pairs of ends. */
function stretchesOf({ lines }, tile, scale) {
  const unit = scale / 2 ** tile.z / TILE_EXTENT;
  return lines.flatMap((line) => {
    const points = Array.from({ length: line.length / 2 }, (_, at) => ({
      x: (tile.x * TILE_EXTENT + line[2 * at]) * unit,
      y: (tile.y * TILE_EXTENT + line[2 * at + 1]) * unit,
    }));
    const ends = simplify(points, STRAIGHT).map(({ x, y }) => [x, y]);
    return ends.slice(1).map((end, at) => [ends[at], end]);
  });
}

const lengthOf = ([[x1, y1], [x2, y2]]) => Math.hypot(x2 - x1, y2 - y1);

const overlap = (a, b) =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

const candidatesByTile = new WeakMap();

/** The stretches of a tile that are long enough for their names. A pan asks often. */
function candidatesOf(tile, zoom) {
  const known = candidatesByTile.get(tile);
  if (known?.zoom === zoom) return known.candidates;
  const candidates = tile.streets.flatMap((street) => {
    const lettering = letteringOf(street, zoom);
    if (!lettering) return [];
    // Close in, people know a street by its name rather than by its route.
    const rank =
      lettering.isShield && zoom >= 14
        ? STREET_KINDS.length
        : STREET_KINDS.indexOf(street.kind);
    return stretchesOf(street, tile, scaleAt(zoom))
      .filter(
        (stretch) => lettering.isShield || lengthOf(stretch) >= lettering.width,
      )
      .map((stretch) => {
        const [[x1, y1], [x2, y2]] = stretch;
        const box = [
          Math.min(x1, x2),
          Math.min(y1, y2),
          Math.max(x1, x2),
          Math.max(y1, y2),
        ];
        return { box, lettering, rank, stretch };
      });
  });
  candidatesByTile.set(tile, { candidates, zoom });
  return candidates;
}

/** The free spot on a stretch that is nearest to its middle, with the points that it covers. */
function spotOn(stretch, { isShield, width }, occupied) {
  const [[x1, y1], [x2, y2]] = [...stretch].sort((a, b) => a[0] - b[0]);
  const angle = Math.atan2(y2 - y1, x2 - x1);
  const toward = (from, radians, far) => ({
    x: from.x + far * Math.cos(radians),
    y: from.y + far * Math.sin(radians),
  });
  const room = (lengthOf(stretch) - (isShield ? 0 : width)) / 2;
  const slant = isShield ? 0 : angle;
  const count = Math.ceil(width / occupied.grain);
  for (
    let slide = 0;
    Math.abs(slide) <= room;
    slide = slide > 0 ? -slide : SLIDE - slide
  ) {
    const middle = toward({ x: (x1 + x2) / 2, y: (y1 + y2) / 2 }, angle, slide);
    const covered = Array.from({ length: count + 1 }, (_, at) =>
      toward(middle, slant, width * (at / count - 0.5)),
    );
    if (!covered.some((point) => occupied.has(point))) {
      return { ...middle, covered, degrees: (slant * 180) / Math.PI };
    }
  }
  return undefined;
}

/** The streets' names that fit within `bounds` beside the `taken` boxes, at projected points. */
export function placeStreetLabels(tiles, { bounds, camera, isFixed, taken }) {
  const scale = scaleAt(camera.zoom);
  const view = [bounds.left, bounds.top, bounds.right, bounds.bottom].map(
    (edge) => edge * scale,
  );
  const squares = isFixed ? [view] : squaresOver(view);
  // Where blocks are small, only the longer streets are named, which come first.
  const occupied = new Occupancy(camera.zoom < 14.5 ? 18 : 8);
  for (const box of taken) {
    occupied.add({
      ...box,
      x: box.x + camera.x * scale,
      y: box.y + camera.y * scale,
    });
  }

  const labels = new Map();
  const candidates = tiles
    .flatMap((tile) => candidatesOf(tile, camera.zoom))
    .filter(({ box }) => overlap(box, view))
    .sort((a, b) => a.rank - b.rank);
  for (const { box, lettering, stretch } of candidates) {
    for (const square of squares.filter((one) => overlap(box, one))) {
      const key = `${lettering.text} ${square}`;
      const [part] = labels.has(key) ? [] : clipPolyline(stretch, square);
      const spot = part && spotOn(part, lettering, occupied);
      if (!spot) continue;
      const side = 2 * occupied.grain;
      for (const { x, y } of spot.covered)
        occupied.add({ height: side, width: side, x, y });
      const { degrees, x, y } = spot;
      labels.set(key, { degrees, key, lettering, x: x / scale, y: y / scale });
    }
  }
  return [...labels.values()];
}
