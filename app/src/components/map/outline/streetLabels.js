// The world is divided into squares, and a street is named once in each. So a
// pan leaves names where they are. Positions here are in screen points, counted
// from the world's corner.
import { clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { STREET_KINDS, TILE_EXTENT } from '../../../../../rules/streetTiles.js';
import { scaleAt } from '../camera.js';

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

/** Which parts of the map have something on them, to the nearest `grain`. */
class Occupancy {
  #cells = new Set();

  constructor(grain) {
    this.grain = grain;
  }

  has = ({ x, y }) => this.#cells.has(this.#keyOf(x, y));

  add({ height, width, x, y }) {
    const { grain } = this;
    const [right, bottom] = [x + width / 2, y + height / 2];
    for (let across = x - width / 2; across < right + grain; across += grain) {
      for (let down = y - height / 2; down < bottom + grain; down += grain) {
        this.#cells.add(
          this.#keyOf(Math.min(across, right), Math.min(down, bottom)),
        );
      }
    }
  }

  #keyOf(x, y) {
    return Math.floor(x / this.grain) * 2 ** 26 + Math.floor(y / this.grain);
  }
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
    if (!covered.some(occupied.has)) {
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
  const occupied = new Occupancy(6);
  for (const { height, width, x, y } of taken) {
    occupied.add({
      height: height + 6,
      width: width + 6,
      x: x + camera.x * scale,
      y: y + camera.y * scale,
    });
  }
  // Where blocks are small, only the longer streets are named, which come first.
  const clearance = camera.zoom < 14.5 ? 44 : 18;

  const labels = new Map();
  const rank = ({ street }) => STREET_KINDS.indexOf(street.kind);
  const streets = tiles
    .flatMap((tile) => tile.streets.map((street) => ({ street, tile })))
    .sort((a, b) => rank(a) - rank(b));
  for (const { street, tile } of streets) {
    const lettering = letteringOf(street, camera.zoom);
    if (!lettering) continue;
    for (const stretch of stretchesOf(street, tile, scale)) {
      if (!lettering.isShield && lengthOf(stretch) < lettering.width) continue;
      for (const square of squares) {
        const [part] = clipPolyline(stretch, square);
        const key = part && `${lettering.text} ${square}`;
        const spot =
          part && !labels.has(key) && spotOn(part, lettering, occupied);
        if (!spot) continue;
        for (const point of spot.covered) {
          occupied.add({ ...point, height: clearance, width: clearance });
        }
        labels.set(key, {
          degrees: spot.degrees,
          key,
          lettering,
          x: spot.x / scale,
          y: spot.y / scale,
        });
      }
    }
  }
  return [...labels.values()];
}
