import { displayName } from '../../../../../rules/licensedNames.js';
import { t } from '../../../i18n.js';
import { contains, toScreen } from '../camera.js';
import { MARKER_SIZE } from '../MarkerBadge.js';
import { counties, towns } from './geography.js';

const PIN_NAMES_FROM_ZOOM = 12;
const COUNTY_NAMES_FROM_ZOOM = 7.5;
const MAX_NAME_LENGTH = 24;
const CLEARANCE = 3;
const CITY_RANK = 15;
// Beside the dot, or beside a marker on it. A city's name tries harder.
const TOWN_OFFSETS = [-11, 12, 29, -29, 42, -42, -56, 56];

/** Smaller towns appear as the map comes closer. */
const leastRank = (zoom) => (zoom < 6 ? 7 : zoom < 7 ? 4 : zoom < 8.5 ? 2 : 1);

const shorten = (name) =>
  name.length > MAX_NAME_LENGTH
    ? `${Array.from(name)
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trim()}…`
    : name;

/** In order of importance, each with the vertical offsets that it may take. */
function candidates(markers, zoom, bounds) {
  const within = (places) => places.filter((place) => contains(bounds, place));
  const named =
    zoom < PIN_NAMES_FROM_ZOOM
      ? []
      : markers.filter(({ count }) => count === 1);
  const townLabel = ({ name, rank, x, y }) => ({
    fontSize: rank >= CITY_RANK ? 14 : 12,
    kind: rank >= CITY_RANK ? 'city' : 'town',
    offsets: TOWN_OFFSETS.slice(0, rank >= CITY_RANK ? undefined : 4),
    text: name,
    x,
    y,
  });
  const shown = within(towns).filter(({ rank }) => rank >= leastRank(zoom));
  return [
    ...named.map(({ points, x, y }) => ({
      fontSize: 12,
      kind: 'pin',
      offsets: [29, -29],
      text: shorten(displayName(points[0].pin.tradeName)),
      x,
      y,
    })),
    ...shown.filter(({ rank }) => rank > 1).map(townLabel),
    ...(zoom < COUNTY_NAMES_FROM_ZOOM ? [] : within(counties)).map(
      ({ name, x, y }) => ({
        fontSize: 10,
        kind: 'county',
        offsets: [0, 18, -18],
        text: t('map.county', { name }).toUpperCase(),
        x,
        y,
      }),
    ),
    ...shown.filter(({ rank }) => rank === 1).map(townLabel),
  ];
}

const overlap = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width &&
  Math.abs(a.y - b.y) * 2 < a.height + b.height;

const NO_SIZE = { height: 0, width: 0 };

/**
 * The names within `bounds` that fit beside the markers and each other, each
 * with its `offset` in screen points. Also gives the boxes that are `taken`,
 * around the camera.
 */
export function placeLabels(camera, bounds, markers) {
  const near = markers.filter((marker) => contains(bounds, marker));
  const side = MARKER_SIZE - 2 * CLEARANCE;
  const taken = near.map((marker) => ({
    ...toScreen(marker, camera, NO_SIZE),
    height: side,
    width: side,
  }));

  const labels = [];
  for (const label of candidates(near, camera.zoom, bounds)) {
    const { x, y } = toScreen(label, camera, NO_SIZE);
    const boxAt = (offset, room = 0) => ({
      height: label.fontSize + 2 * CLEARANCE + room,
      width:
        label.text.length *
          label.fontSize *
          (label.kind === 'county' ? 0.78 : 0.6) +
        room,
      x,
      y: y + offset,
    });
    const isFree = (offset) =>
      !taken.some((box) => overlap(box, boxAt(offset)));
    const isCovered = taken
      .slice(0, near.length)
      .some((box) => overlap(box, { height: 20, width: 20, x, y }));
    // Only a city's name, or one whose spot a marker covers, may stand far off.
    const mayStray = isCovered || label.kind === 'city';
    const offset = label.offsets
      .filter((each) => mayStray || Math.abs(each) < 20)
      .find(isFree);
    if (offset === undefined) continue;
    taken.push(boxAt(offset, label.kind === 'pin' ? 0 : 16));
    labels.push({ ...label, offset });
  }
  return { labels, taken };
}
