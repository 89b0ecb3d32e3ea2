// Small invented files in the form of the Census Bureau's.
import { zipOf } from './archives.js';
import { fileOf } from './dataFiles.js';

const POLYLINE = 3;

function numbers(write, size, values) {
  const bytes = Buffer.alloc(size * values.length);
  values.forEach((value, at) => bytes[write](value, size * at));
  return bytes;
}
const big = (...values) => numbers('writeInt32BE', 4, values);
const little = (...values) => numbers('writeInt32LE', 4, values);
const doubles = (values) => numbers('writeDoubleLE', 8, values);

function boxOf(points) {
  const edge = (pick, axis) =>
    points.reduce((most, point) => pick(most, point[axis]), points[0][axis]);
  return doubles(
    [Math.min, Math.max].flatMap((pick) => [edge(pick, 0), edge(pick, 1)]),
  );
}

function shapesOf(lines) {
  const records = Buffer.concat(
    lines.flatMap((line, at) => {
      const record = Buffer.concat([
        little(POLYLINE),
        boxOf(line),
        little(1, line.length, 0),
        doubles(line.flat()),
      ]);
      return [big(at + 1, record.length / 2), record];
    }),
  );
  return Buffer.concat([
    big(9994, 0, 0, 0, 0, 0, (100 + records.length) / 2),
    little(1000, POLYLINE),
    boxOf(lines.flat()),
    Buffer.alloc(32),
    records,
  ]);
}

/** `widths` maps each column to its width in bytes. */
function tableOf(widths, rows) {
  const columns = Object.entries(widths);
  const rowLength = columns.reduce((sum, [, width]) => sum + width, 1);
  const start = 33 + 32 * columns.length;
  const bytes = Buffer.alloc(start + rows.length * rowLength + 1, ' ').fill(
    0,
    0,
    start,
  );
  bytes[0] = 3;
  bytes.writeUInt32LE(rows.length, 4);
  bytes.writeUInt16LE(start, 8);
  bytes.writeUInt16LE(rowLength, 10);
  columns.forEach(([name, width], at) => {
    bytes.write(name, 32 * (at + 1));
    bytes.write('C', 32 * (at + 1) + 11);
    bytes[32 * (at + 1) + 16] = width;
  });
  bytes[start - 1] = 0x0d;
  let at = start;
  for (const row of rows) {
    at += 1;
    for (const [name, width] of columns) {
      bytes.write(String(row[name] ?? ''), at, width);
      at += width;
    }
  }
  bytes[at] = 0x1a;
  return bytes;
}

// prettier-ignore
const COLUMNS = {
  addrfeat: {
    TLID: 10, TFIDL: 10, TFIDR: 10, ARIDL: 22, ARIDR: 22, LINEARID: 22, FULLNAME: 100,
    LFROMHN: 12, LTOHN: 12, RFROMHN: 12, RTOHN: 12, ZIPL: 5, ZIPR: 5, EDGE_MTFCC: 5,
    ROAD_MTFCC: 5, PARITYL: 1, PARITYR: 1, PLUS4L: 4, PLUS4R: 4, LFROMTYP: 1, LTOTYP: 1,
    RFROMTYP: 1, RTOTYP: 1, OFFSETL: 1, OFFSETR: 1,
  },
  roads: { LINEARID: 22, FULLNAME: 100, RTTYP: 1, MTFCC: 5 },
};

/** A county's zip. Each row has its columns, and a `line` of `[lon, lat]` points. */
export function streetZip(layer, rows, { county = '48453', year = 2026 } = {}) {
  const name = `tl_${year}_${county}_${layer}`;
  return zipOf({
    [`${name}.dbf`]: tableOf(COLUMNS[layer], rows),
    [`${name}.shp`]: shapesOf(rows.map(({ line }) => line)),
  });
}

export const streetFile = (...args) => fileOf(streetZip(...args), 'zip');

/** An ADDRFEAT row: the hundred numbers from `first`, with the even ones on the left. */
export const block = (name, first, zip, line, changes) => ({
  FULLNAME: name,
  LFROMHN: first,
  LTOHN: first + 98,
  PARITYL: 'E',
  PARITYR: 'O',
  RFROMHN: first + 1,
  RTOHN: first + 99,
  ZIPL: zip,
  ZIPR: zip,
  line,
  ...changes,
});

/** A ROADS row. */
export const road = (name, line, mtfcc = 'S1400') => ({
  FULLNAME: name,
  MTFCC: mtfcc,
  line,
});
