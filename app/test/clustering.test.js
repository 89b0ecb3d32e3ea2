import fc from 'fast-check';
import { project, unproject } from '../../rules/geometry.js';
import {
  contains,
  frame,
  MAX_ZOOM,
  MIN_ZOOM,
  move,
  scaleAt,
  TEXAS,
  toScreen,
  viewBounds,
} from '../src/components/map/camera.js';
import {
  cameraInto,
  clusterPoints,
  isOneSpot,
  SPACING,
  toPoints,
} from '../src/components/map/clustering.js';

const SEEDED = { numRuns: 60, seed: 1 };
const SIZE = { height: 600, width: 390 };

const between = (min, max) =>
  fc.integer({ max: 1e6, min: 0 }).map((n) => min + (n / 1e6) * (max - min));
const zooms = between(MIN_ZOOM, MAX_ZOOM);
const places = fc.record({ lat: between(27, 35), lon: between(-105, -95) });

// Around one place: on one spot, in one block, across a city or a region.
const pointSets = fc
  .tuple(
    places,
    fc.array(
      fc.tuple(
        fc.constantFrom(0, 0.0005, 0.05, 1),
        between(-1, 1),
        between(-1, 1),
      ),
      { maxLength: 80, minLength: 1, size: 'max' },
    ),
  )
  .map(([{ lat, lon }, offsets]) =>
    toPoints(
      offsets.map(([reach, north, east], id) => ({
        id,
        lat: lat + reach * north,
        lon: lon + reach * east,
      })),
    ),
  );

const gapAt = (zoom, a, b) =>
  Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) * scaleAt(zoom);

test('every pin is in one cluster, near its marker, and no markers overlap', () => {
  fc.assert(
    fc.property(pointSets, zooms, (points, zoom) => {
      const clusters = clusterPoints(points, zoom);

      const ids = clusters.flatMap((cluster) =>
        cluster.points.map(({ pin }) => pin.id),
      );
      expect(ids.sort((a, b) => a - b)).toEqual(
        points.map(({ pin }) => pin.id),
      );
      const reaches = clusters.flatMap((cluster) =>
        cluster.points.map((point) => gapAt(zoom, cluster, point)),
      );
      expect(Math.max(...reaches)).toBeLessThan(SPACING * 1.25);
      const gaps = clusters.flatMap((a, i) =>
        clusters.slice(0, i).map((b) => gapAt(zoom, a, b)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(SPACING - 1e-6);
    }),
    SEEDED,
  );
});

test('pressing the cluster that holds a pin always ends at that pin', () => {
  fc.assert(
    fc.property(pointSets, (points) => {
      const [wanted] = points;
      let camera = frame(TEXAS, SIZE);
      for (;;) {
        const cluster = clusterPoints(points, camera.zoom).find((each) =>
          each.points.includes(wanted),
        );
        if (isOneSpot(cluster)) return;
        const next = cameraInto(cluster, camera, SIZE);
        expect(next.zoom).toBeGreaterThan(camera.zoom);
        expect(contains(viewBounds(next, SIZE), wanted)).toBe(true);
        camera = next;
      }
    }),
    SEEDED,
  );
});

test('a cluster sits where most of its pins are, not on its first', () => {
  const waco = { id: 'waco', lat: 31.55, lon: -97.15 };
  const dallas = [1, 2, 3].map((id) => ({ id, lat: 32.78, lon: -96.8 }));

  const [cluster, ...others] = clusterPoints(toPoints([waco, ...dallas]), 4.5);

  expect(others).toEqual([]);
  expect(unproject(cluster).lat).toBeCloseTo(32.78);
});

test('zooming keeps the place under the pointer where it is', () => {
  fc.assert(
    fc.property(
      places,
      between(9, 16),
      between(-1, 1),
      (place, zoom, steps) => {
        const camera = { ...project(place), zoom };
        const target = { x: camera.x + 90 / scaleAt(zoom), y: camera.y };

        const next = move(camera, { from: { x: 90, y: 0 }, steps });

        expect(toScreen(target, next, SIZE).x).toBeCloseTo(195 + 90, 3);
      },
    ),
    SEEDED,
  );
});
