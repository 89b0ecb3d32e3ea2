import { useEffect, useMemo } from 'react';
import { displayName } from '../../../../rules/licensedNames.js';
import { joined } from '../../formats.js';
import { t } from '../../i18n.js';
import { countOf } from '../../stores/search/pins.js';
import { formatCases } from '../wording.js';
import { contains, move, toBox, toScreen, viewBounds } from './camera.js';
import { cameraInto, clusterPoints, isOneSpot, pinsOf } from './clustering.js';

// A platform map reports its zoom with a rounding error.
const TOLERANCE = 0.01;

// A card may cover the map below this share of its height.
const UNCOVERED = 0.35;

// Pins are asked for this far beyond the view, so that a short pan finds them there.
const ASKED_MARGIN = 120;

/** Markers regroup at each half step of zoom, not on every frame of a pinch. */
const zoomStep = (zoom) => Math.floor(zoom * 2 + TOLERANCE) / 2;

function nameOf([pin], count) {
  if (count > 1) return t('map.oneSpot', { count });
  return joined([displayName(pin.tradeName), displayName(pin.address)]);
}

/** What a cluster's marker shows and says. Cases show once it is one place. */
function markerOf(cluster, selectedId) {
  const pins = pinsOf(cluster.points);
  const count = countOf(pins);
  const opens = isOneSpot(cluster);
  const cases = opens
    ? pins.reduce((sum, { violationCount = 0 }) => sum + violationCount, 0)
    : 0;
  return {
    ...cluster,
    cases,
    count,
    isClose: pins.every(({ closeMatch }) => closeMatch),
    isSelected: pins.some(({ id }) => id === selectedId),
    name: opens
      ? joined([nameOf(pins, count), formatCases(cases)])
      : t('map.cluster', { count }),
    opens,
  };
}

/** The clusters within `margin` of the view, and what pressing one does. */
export default function useClusters({
  camera,
  margin,
  onMove,
  onSelect,
  onView,
  points,
  selectedId,
  size,
}) {
  const zoom = zoomStep(camera.zoom);
  const all = useMemo(
    () => clusterPoints(points, zoom).map((each) => markerOf(each, selectedId)),
    [points, selectedId, zoom],
  );

  const view = toBox(viewBounds(camera, size, ASKED_MARGIN)).join();
  useEffect(() => void onView?.(view), [onView, view]);

  function select(cluster) {
    const rise = toScreen(cluster, camera, size).y - size.height * UNCOVERED;
    if (rise > 0) onMove(move(camera, { to: { x: 0, y: -rise } }));
    onSelect(pinsOf(cluster.points));
  }

  const bounds = viewBounds(camera, size, margin);
  return {
    all,
    press: (cluster) =>
      cluster.opens
        ? select(cluster)
        : onMove(cameraInto(cluster, camera, size)),
    visible: all.filter((cluster) => contains(bounds, cluster)),
  };
}
