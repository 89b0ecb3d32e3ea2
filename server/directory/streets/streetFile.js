// The Census Bureau's TIGER/Line files: a zipped shapefile for each county and layer.
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import shapefile from 'shapefile';
import yauzl from 'yauzl';
import OperatorError from '../../platform/OperatorError.js';
import { CLUTTER, verified } from '../files/unpack.js';
import { readDbf } from './dbf.js';

// The largest county's table is about a fifth of this.
const MAX_PART_MB = 400;

/** The columns that are read of each layer, and by which it is known. */
const LAYERS = {
  ADDRFEAT: [
    'FULLNAME',
    'LFROMHN',
    'LTOHN',
    'RFROMHN',
    'RTOHN',
    'ZIPL',
    'ZIPR',
    'PARITYL',
    'PARITYR',
  ],
  ROADS: ['FULLNAME', 'MTFCC'],
};

/** The zips that these files and folders hold. Of two years, the later is first. */
export async function findZips(paths) {
  const zips = [];
  for (const given of paths) {
    const found = await stat(given).catch(() => {
      throw new OperatorError(`There is no file or folder at ${given}.`);
    });
    const inside = found.isDirectory()
      ? (await readdir(given, { recursive: true })).filter(
          (name) => /\.zip$/i.test(name) && !CLUTTER.test(name),
        )
      : [''];
    if (inside.length === 0) {
      throw new OperatorError(`The folder ${given} holds no .zip files.`);
    }
    zips.push(...inside.map((name) => path.join(given, name)));
  }
  const nameOf = (zip) => path.basename(zip);
  return [...new Set(zips)].sort((a, b) => nameOf(b).localeCompare(nameOf(a)));
}

async function readPart(zip, entries, extension) {
  const found = entries.filter(({ fileName }) =>
    fileName.toLowerCase().endsWith(extension),
  );
  if (found.length !== 1) {
    throw new OperatorError(
      `It must hold one ${extension} file, but has ${found.length}.`,
    );
  }
  const [entry] = found;
  if (entry.uncompressedSize > MAX_PART_MB * 1e6) {
    throw new OperatorError(
      `Its ${extension} file is over ${MAX_PART_MB} MB, which is the limit.`,
    );
  }
  const bytes = Buffer.allocUnsafe(entry.uncompressedSize);
  let filled = 0;
  for await (const chunk of verified(
    await zip.openReadStreamPromise(entry),
    entry,
  )) {
    filled += chunk.copy(bytes, filled);
  }
  return { bytes, name: path.basename(entry.fileName) };
}

async function readParts(file) {
  const bytes = await readFile(file);
  if (/^\s*</.test(bytes.toString('utf8', 0, 100))) {
    throw new OperatorError(
      'It is an error page, not a zip. Delete it, and download it again.',
    );
  }
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = [];
  for await (const entry of zip.eachEntry()) {
    if (!CLUTTER.test(entry.fileName)) entries.push(entry);
  }
  return [
    await readPart(zip, entries, '.shp'),
    await readPart(zip, entries, '.dbf'),
  ];
}

const isDegrees = ([west, south, east, north]) =>
  west >= -180 && east <= 180 && south >= -85 && north <= 85;

/** A row's lines, each as `{lat, lon}` points. */
function linesOf(geometry) {
  const { coordinates, type } = geometry ?? {};
  const lines = { LineString: [coordinates], MultiLineString: coordinates }[
    type
  ];
  return (lines ?? [])
    .filter((line) => line.length > 1)
    .map((line) => line.map(([lon, lat]) => ({ lat, lon })));
}

async function* rowsOf(shapes, table, columns) {
  for (let at = 0; at < table.length; at += 1) {
    const { done, value } = await shapes.read();
    if (done) throw new Error('it has fewer shapes than rows.');
    yield { cells: table.row(at, columns), lines: linesOf(value) };
  }
}

/**
 * Resolves to the file's `layer`, its `rows`, and a `key` such as "ROADS 48453",
 * which the same county's file has in any year.
 */
export async function openStreetFile(file) {
  const [shp, dbf] = await readParts(file);
  const shapes = await shapefile.openShp(shp.bytes);
  const table = readDbf(dbf.bytes);
  const layer = Object.keys(LAYERS).find((name) =>
    LAYERS[name].every(table.has),
  );
  if (!layer) {
    throw new OperatorError(
      'Its columns are neither those of ADDRFEAT nor those of ROADS.',
    );
  }
  if (!isDegrees(shapes.bbox)) {
    throw new OperatorError(
      'Its positions are not degrees of longitude and latitude.',
    );
  }
  const county = /_(\d{5})_/.exec(shp.name)?.[1] ?? shp.name;
  return {
    key: `${layer} ${county}`,
    layer,
    rows: rowsOf(shapes, table, LAYERS[layer]),
  };
}
