import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { encloses } from '../../../rules/geometry.js';
import { areasAround, countyName } from './centers.js';

const TEXAS_FIPS = '48';

function readCounties() {
  const file = createRequire(import.meta.url).resolve(
    'us-atlas/counties-10m.json',
  );
  const topology = JSON.parse(readFileSync(file, 'utf8'));
  return topology.objects.counties.geometries
    .filter(({ id }) => id.startsWith(TEXAS_FIPS))
    .map((county) => feature(topology, county))
    .map(({ geometry: { coordinates, type }, id, properties: { name } }) => ({
      fips: id,
      name: countyName(name) ?? name,
      rings: (type === 'Polygon' ? coordinates : coordinates.flat()).map(
        (ring) => ring.map(([x, y]) => ({ x, y })),
      ),
    }))
    .sort((a, b) => a.fips - b.fips);
}

let counties;

/** Each with its `name` and its `fips` code, such as "48453". */
export const texasCounties = () => (counties ??= readCounties());

/** The outlines cut off piers and river bends, which the nearest ZIP makes up for. */
export const countyAt = ({ lat, lon }) =>
  texasCounties().find(({ rings }) => encloses(rings, { x: lon, y: lat }))
    ?.name ?? areasAround({ lat, lon })[0]?.county;
