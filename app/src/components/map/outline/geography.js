import { boundsOf, encloses, project } from '../../../../../rules/geometry.js';
import { centerOf, contains } from '../camera.js';
import atlas from './atlas.json';

// atlas.json is made by app/scripts/makeAtlas.mjs.

const toPoint = ([lon, lat]) => project({ lat, lon });

function toShape({ name, rings }) {
  const projected = rings.map((ring) => ring.map(toPoint));
  const bounds = boundsOf(projected.flat());
  return { ...centerOf(bounds), bounds, name, rings: projected };
}

export const counties = atlas.counties.map(toShape);
export const neighbors = atlas.neighbors.map(toShape);
export const texas = atlas.texas.map(toShape);

/** Largest first. `rank` is the number of ZIP codes, for want of a population. */
export const towns = atlas.towns.map(([name, lon, lat, rank]) => ({
  ...project({ lat, lon }),
  name,
  rank,
  reach: Math.cbrt(rank),
}));

// The Gulf lies under the states, which give it its shore. Mexico is not in the
// atlas, so its coast is a rough line.
// prettier-ignore
const GULF = [
  [-97.15, 25.96], [-98.2, 26.6], [-97, 30], [-94, 31], [-85.2, 31.2], [-83, 29],
  [-80, 23], [-87, 21.5], [-90.3, 21], [-91.3, 18.8], [-94.5, 18.2], [-96.1, 19.2],
  [-97.3, 20.9], [-97.8, 22.3], [-97.75, 24], [-97.5, 25.1],
];
export const water = [toShape({ rings: [GULF] })];

export const countyAt = (point) =>
  counties.find(
    ({ bounds, rings }) => contains(bounds, point) && encloses(rings, point),
  );

/** The town that people would name: a large one counts from farther away. */
export function townNear(point) {
  const remoteness = ({ reach, x, y }) =>
    ((x - point.x) ** 2 + (y - point.y) ** 2) / reach ** 2;
  return towns.reduce((a, b) => (remoteness(b) < remoteness(a) ? b : a));
}
