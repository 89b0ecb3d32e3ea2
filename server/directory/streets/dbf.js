// A shapefile's table, in dBASE's fixed-width format. The `shapefile` package
// decodes every cell in JavaScript, which would double an import's time.

const HEADER = 32;
const DESCRIPTOR = 32;
const END_OF_DESCRIPTORS = 0x0d;

/** Gives its `length`, whether it `has(column)`, and `row(at, columns)` as text by column. */
export function readDbf(bytes) {
  const length = bytes.readUInt32LE(4);
  const [firstRow, rowWidth] = [bytes.readUInt16LE(8), bytes.readUInt16LE(10)];
  if (bytes.length < firstRow + length * rowWidth) {
    throw new Error('its table stops early.');
  }
  const places = new Map();
  // A row's first byte is a flag.
  let start = 1;
  for (
    let at = HEADER;
    at < firstRow && bytes[at] !== END_OF_DESCRIPTORS;
    at += DESCRIPTOR
  ) {
    const [name] = bytes.toString('latin1', at, at + 11).split('\0');
    const end = start + bytes[at + 16];
    places.set(name.toUpperCase(), { end, start });
    start = end;
  }
  return {
    has: (column) => places.has(column),
    length,
    row(at, columns) {
      const offset = firstRow + at * rowWidth;
      const cells = {};
      for (const column of columns) {
        const place = places.get(column);
        cells[column] = bytes
          .toString('utf8', offset + place.start, offset + place.end)
          .trim();
      }
      return cells;
    },
  };
}
