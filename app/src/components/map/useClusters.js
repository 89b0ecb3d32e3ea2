import { useMemo } from 'react';
import { contains, move, toScreen, viewBounds } from './camera.js';
import { cameraInto, clusterPoints, isOneSpot } from './clustering.js';

// A platform map reports its zoom with a rounding error.
const TOLERANCE = 0.01;

// A card may cover the map below this share of its height.
const UNCOVERED = 0.35;

/** Markers regroup at each half step of zoom, not on every frame of a pinch. */
const zoomStep = (zoom) => Math.floor(zoom * 2 + TOLERANCE) / 2;

function nameOf(cluster) {
  const { length } = cluster.points;
  if (length === 1) {
    const { address, tradeName } = cluster.points[0].pin;
    return address ? `${tradeName}, ${address}` : tradeName;
  }
  const count = `${length.toLocaleString('en-US')} businesses`;
  return isOneSpot(cluster) ? `${count} at one spot` : `${count}, zoom in`;
}

/** The clusters within `margin` of the view, and what pressing one does. */
export default function useClusters({
  camera,
  margin,
  onMove,
  onSelect,
  points,
  selectedId,
  size,
}) {
  const zoom = zoomStep(camera.zoom);
  const all = useMemo(
    () =>
      clusterPoints(points, zoom).map((cluster) => ({
        ...cluster,
        isSelected: cluster.points.some(({ pin }) => pin.id === selectedId),
        name: nameOf(cluster),
      })),
    [points, selectedId, zoom],
  );

  function select(cluster) {
    const rise = toScreen(cluster, camera, size).y - size.height * UNCOVERED;
    if (rise > 0) onMove(move(camera, { to: { x: 0, y: -rise } }));
    onSelect(cluster.points.map(({ pin }) => pin));
  }

  const bounds = viewBounds(camera, size, margin);
  return {
    all,
    press: (cluster) =>
      isOneSpot(cluster)
        ? select(cluster)
        : onMove(cameraInto(cluster, camera, size)),
    visible: all.filter((cluster) => contains(bounds, cluster)),
  };
}
