// Points are projected. A camera is `{x, y, zoom}`, and a view's size is
// `{width, height}`.
import { boundsOf, project, unproject } from '../../../../rules/geometry.js';

const EQUATOR_KM = 40_075;
const RADIANS = Math.PI / 180;
// Room for markers, and above and below for what lies over the map.
const PADDING = { across: 44, down: 80 };

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** The world's width in screen points. */
export const scaleAt = (zoom) => 256 * 2 ** zoom;

export const zoomOf = (scale) => Math.log2(scale / 256);

/** The world's width in kilometers, at a point's latitude. */
export const kmAcross = (point) =>
  EQUATOR_KM * Math.cos(unproject(point).lat * RADIANS);

export const centerOf = ({ bottom, left, right, top }) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const TEXAS = boundsOf([
  project({ lat: 36.5, lon: -106.65 }),
  project({ lat: 25.84, lon: -93.51 }),
]);

export function boundsAround(point, spanKm) {
  const half = spanKm / 2 / kmAcross(point);
  const { x, y } = point;
  return { bottom: y + half, left: x - half, right: x + half, top: y - half };
}

/** The closest camera that shows all of the bounds, with room for markers. */
export function frame(bounds, { height, width }) {
  const room = (side, padding) => Math.max(side - 2 * padding, side / 2);
  const scale = Math.min(
    room(width, PADDING.across) / (bounds.right - bounds.left),
    room(height, PADDING.down) / (bounds.bottom - bounds.top),
  );
  return {
    ...centerOf(bounds),
    zoom: clamp(zoomOf(scale), MIN_ZOOM, MAX_ZOOM),
  };
}

/** What a camera shows, and `margin` screen points beyond. */
export function viewBounds({ x, y, zoom }, { height, width }, margin = 0) {
  const across = (width / 2 + margin) / scaleAt(zoom);
  const down = (height / 2 + margin) / scaleAt(zoom);
  return {
    bottom: y + down,
    left: x - across,
    right: x + across,
    top: y - down,
  };
}

/** Bounds as `[west, south, east, north]`, in degrees to about a meter. */
export function toBox({ bottom, left, right, top }) {
  const southwest = unproject({ x: Math.max(left, 0), y: bottom });
  const northeast = unproject({ x: Math.min(right, 1), y: top });
  return [southwest, northeast].flatMap(({ lat, lon }) =>
    [lon, lat].map((degrees) => Number(degrees.toFixed(5))),
  );
}

export const contains = ({ bottom, left, right, top }, { x, y }) =>
  x >= left && x <= right && y >= top && y <= bottom;

export const intersect = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const toScreen = ({ x, y }, camera, { height, width }) => ({
  x: (x - camera.x) * scaleAt(camera.zoom) + width / 2,
  y: (y - camera.y) * scaleAt(camera.zoom) + height / 2,
});

/**
 * Zooms by `steps`, and brings what was under the screen point `from` to `to`.
 * Both count from the view's middle, which stays within Texas.
 */
export function move(camera, { from = { x: 0, y: 0 }, steps = 0, to = from }) {
  const zoom = clamp(camera.zoom + steps, MIN_ZOOM, MAX_ZOOM);
  const along = (axis) =>
    camera[axis] + from[axis] / scaleAt(camera.zoom) - to[axis] / scaleAt(zoom);
  return {
    x: clamp(along('x'), TEXAS.left, TEXAS.right),
    y: clamp(along('y'), TEXAS.top, TEXAS.bottom),
    zoom,
  };
}
