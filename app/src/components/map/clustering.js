import { boundsOf, project } from '../../../../rules/geometry.js';
import { cornersOf, countOf } from '../../stores/search/pins.js';
import { frame, MAX_ZOOM, scaleAt } from './camera.js';

/** The least distance between two markers, across or down, in screen points. */
export const SPACING = 52;

const BINS_PER_SPACING = 4;

// At most 2 ** 23 cells lie across the world, so this is a safe integer.
const cellKey = (column, row) => column * 2 ** 24 + row;

const gap = (a, b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));

/** Projects the pins once, for clustering at any zoom. */
export const toPoints = (pins) => pins.map((pin) => ({ ...project(pin), pin }));

export const pinsOf = (points) => points.map(({ pin }) => pin);

const weightOf = (points) => countOf(pinsOf(points));

/** The corners of all that a cluster's pins stand for. */
const extentOf = ({ points }) =>
  points.flatMap(({ pin }) => cornersOf(pin)).map(project);

/** Points in small square bins, the fullest first. */
function binsOf(points, side) {
  const bins = new Map();
  for (const point of points) {
    const key = cellKey(Math.floor(point.x / side), Math.floor(point.y / side));
    if (bins.has(key)) bins.get(key).push(point);
    else bins.set(key, [point]);
  }
  return [...bins.values()].sort((a, b) => weightOf(b) - weightOf(a));
}

function nearest(grid, point, reach) {
  const column = Math.floor(point.x / reach);
  const row = Math.floor(point.y / reach);
  let found;
  let least = reach;
  for (let across = -1; across <= 1; across++) {
    for (let down = -1; down <= 1; down++) {
      const cluster = grid.get(cellKey(column + across, row + down));
      if (cluster && gap(cluster, point) < least) {
        found = cluster;
        least = gap(cluster, point);
      }
    }
  }
  return found;
}

/**
 * Groups points into `{id, x, y, points}` whose markers do not overlap. The
 * densest places are taken first, so a marker sits where most of its pins are.
 */
export function clusterPoints(points, zoom) {
  const reach = SPACING / scaleAt(zoom);
  // Clusters are a cell's width apart, so no cell holds two.
  const grid = new Map();
  for (const bin of binsOf(points, reach / BINS_PER_SPACING)) {
    const { pin, x, y } = bin[0];
    const cluster = nearest(grid, bin[0], reach);
    if (cluster) {
      cluster.points.push(...bin);
    } else {
      const key = cellKey(Math.floor(x / reach), Math.floor(y / reach));
      grid.set(key, { id: pin.id, points: bin, x, y });
    }
  }
  return [...grid.values()];
}

/** Whether no zoom would tell the cluster's pins apart. */
export const isOneSpot = (cluster) =>
  extentOf(cluster).every(
    (point) =>
      gap(cluster, point) * scaleAt(MAX_ZOOM) <
      SPACING * (1 + 1 / BINS_PER_SPACING),
  );

/** A camera on the cluster's pins, at least one step closer. */
export function cameraInto(cluster, camera, size) {
  const framed = frame(boundsOf(extentOf(cluster)), size);
  const zoom = Math.min(Math.max(framed.zoom, camera.zoom + 1), MAX_ZOOM);
  return { ...framed, zoom };
}
