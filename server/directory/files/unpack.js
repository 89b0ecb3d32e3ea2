import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32, createGunzip } from 'node:zlib';
import { stringify } from 'csv-stringify/sync';
import yauzl from 'yauzl';
import OperatorError from '../../platform/OperatorError.js';
import { inBatches } from './batches.js';

const MAX_WORKBOOK_MB = 400;
// Folders, and what macOS and Windows slip into an archive.
export const CLUTTER = /\/$|(?:^|\/)(?:__MACOSX\/|\.|Thumbs\.db$)/;
const TABLE = /\.(?:csv|tsv|geojson[ls]?|jsonl?|ndjson|xlsx|gz)$/i;

const asText = (cell) =>
  cell instanceof Date ? cell.toISOString() : String(cell ?? '');

function onlyOne(names, holder, what) {
  if (names.length === 1) return;
  const listed = names.length > 0 ? ` (${names.slice(0, 5).join(', ')})` : '';
  throw new OperatorError(
    `The ${holder} must hold one table, but has ${names.length} ${what}${listed}.`,
  );
}

async function* workbookAsCsv(source, entries) {
  const bytes = entries.reduce((sum, one) => sum + one.uncompressedSize, 0);
  if (bytes > MAX_WORKBOOK_MB * 1e6) {
    throw new OperatorError(
      `The workbook unpacks to over ${MAX_WORKBOOK_MB} MB, which is the limit. Save it as "CSV UTF-8".`,
    );
  }
  const { default: readWorkbook } = await import('read-excel-file/node');
  const sheets = (await readWorkbook(source)).filter(({ data }) => data.length);
  onlyOne(
    sheets.map(({ sheet }) => sheet),
    'workbook',
    'sheets with data',
  );
  for (const rows of inBatches(sheets[0].data)) {
    yield Buffer.from(stringify(rows.map((row) => row.map(asText))));
  }
}

/** `source` is a path or the bytes. An .xlsx is a zip too. */
async function* unzip(source) {
  const open = Buffer.isBuffer(source)
    ? yauzl.fromBufferPromise
    : yauzl.openPromise;
  let zip;
  try {
    zip = await open(source, { autoClose: false });
    const entries = [];
    for await (const entry of zip.eachEntry()) entries.push(entry);
    if (entries.some(({ fileName }) => fileName === 'xl/workbook.xml')) {
      yield* workbookAsCsv(source, entries);
      return;
    }
    const files = entries.filter(({ fileName }) => !CLUTTER.test(fileName));
    const named = files.filter(({ fileName }) => TABLE.test(fileName));
    const tables = named.length > 0 ? named : files;
    onlyOne(
      tables.map(({ fileName }) => fileName),
      'zip',
      'files',
    );
    yield* unpack(
      verified(await zip.openReadStreamPromise(tables[0]), tables[0]),
    );
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `The zip or workbook is cut short, damaged or locked: ${error.message}`,
    );
  } finally {
    zip?.close();
  }
}

// yauzl checks sizes, but not checksums.
export async function* verified(bytes, entry) {
  let sum = 0;
  for await (const chunk of bytes) {
    sum = crc32(chunk, sum);
    yield chunk;
  }
  if (sum !== entry.crc32) throw new Error('its checksum is wrong.');
}

/**
 * Yields the bytes of the table in a gzip, zip or .xlsx, and any other bytes as
 * they are. With their `path`, a zip need not be held in memory.
 */
export async function* unpack(bytes, path) {
  const rest = bytes[Symbol.asyncIterator]();
  const { done, value: first } = await rest.next();
  if (done) return;
  async function* all() {
    yield first;
    yield* rest;
  }
  const signature = Buffer.from(first.subarray(0, 4)).toString('hex');
  try {
    if (signature === '504b0304') yield* unzip(path ?? (await buffer(all())));
    else if (signature.startsWith('1f8b'))
      yield* pipeline(all, createGunzip(), () => {});
    else yield* all();
  } finally {
    await rest.return();
  }
}
