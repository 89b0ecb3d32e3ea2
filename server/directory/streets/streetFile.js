// The Census Bureau's TIGER/Line files: a zipped shapefile for each county and layer.
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import shapefile from 'shapefile';
import yauzl from 'yauzl';
import OperatorError from '../../platform/OperatorError.js';
import { CLUTTER, verified } from '../files/unpack.js';

// The largest county's table is about a fifth of this.
const MAX_PART_MB = 400;

/** The columns by which each layer is known. */
const LAYERS = {
  ADDRFEAT: [
    'FULLNAME',
    'LFROMHN',
    'LTOHN',
    'RFROMHN',
    'RTOHN',
    'ZIPL',
    'ZIPR',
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
  const bytes = await buffer(
    verified(await zip.openReadStreamPromise(entry), entry),
  );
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

async function* rowsOf(source, first) {
  for (let next = first; !next.done; next = await source.read()) {
    const { geometry, properties } = next.value;
    yield { cells: properties, lines: linesOf(geometry) };
  }
}

/**
 * Resolves to the file's `layer`, its `rows`, and a `key` such as "ROADS 48453",
 * which the same county's file has in any year.
 */
export async function openStreetFile(file) {
  const [shapes, table] = await readParts(file);
  const source = await shapefile.open(shapes.bytes, table.bytes, {
    encoding: 'utf-8',
  });
  const first = await source.read();
  if (first.done) throw new OperatorError('It has no rows.');
  const layer = Object.keys(LAYERS).find((name) =>
    LAYERS[name].every((column) => column in first.value.properties),
  );
  if (!layer) {
    throw new OperatorError(
      'Its columns are neither those of ADDRFEAT nor those of ROADS.',
    );
  }
  if (!isDegrees(source.bbox)) {
    throw new OperatorError(
      'Its positions are not degrees of longitude and latitude.',
    );
  }
  const county = /_(\d{5})_/.exec(shapes.name)?.[1] ?? shapes.name;
  return { key: `${layer} ${county}`, layer, rows: rowsOf(source, first) };
}
