import { readFile } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { crc32, createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import OperatorError from '../../platform/OperatorError.js';
import { workbookAsCsv } from './workbook.js';

const MAX_WORKBOOK_MB = 400;
// Folders, and what macOS and Windows slip into an archive.
export const CLUTTER = /\/$|(?:^|\/)(?:__MACOSX\/|\.|Thumbs\.db$)/;
const TABLE = /\.(?:csv|tsv|geojson[ls]?|jsonl?|ndjson|xlsx?|ods|gz)$/i;
// Of an .xlsx and of an .ods.
const WORKBOOK_PART = /^(?:\[Content_Types\]\.xml|META-INF\/manifest\.xml)$/;

function onlyTable(entries) {
  const files = entries.filter(({ fileName }) => !CLUTTER.test(fileName));
  const named = files.filter(({ fileName }) => TABLE.test(fileName));
  const tables = named.length > 0 ? named : files;
  if (tables.length === 1) return tables[0];
  const names = tables.slice(0, 5).map(({ fileName }) => fileName);
  const listed = names.length > 0 ? ` (${names.join(', ')})` : '';
  throw new OperatorError(
    `The zip must hold one table, but has ${tables.length} files${listed}.`,
  );
}

const bytesOf = async (zip, entry) =>
  verified(await zip.openReadStreamPromise(entry), entry);

/** The library that reads it unpacks it whole, and checks neither size nor sum. */
async function checkWorkbook(zip, entries) {
  const bytes = entries.reduce((sum, one) => sum + one.uncompressedSize, 0);
  if (bytes > MAX_WORKBOOK_MB * 1e6) {
    throw new OperatorError(
      `The workbook unpacks to over ${MAX_WORKBOOK_MB} MB, which is the limit. Save it as "CSV UTF-8".`,
    );
  }
  for (const entry of entries) {
    await finished(Readable.from(await bytesOf(zip, entry)).resume());
  }
}

/** `source` is a path or the bytes. An .xlsx is a zip too. */
async function* unzip(source, layout) {
  const open = Buffer.isBuffer(source)
    ? yauzl.fromBufferPromise
    : yauzl.openPromise;
  let zip;
  try {
    zip = await open(source, { autoClose: false });
    const entries = [];
    for await (const entry of zip.eachEntry()) entries.push(entry);
    if (entries.some(({ fileName }) => WORKBOOK_PART.test(fileName))) {
      await checkWorkbook(zip, entries);
      const bytes = Buffer.isBuffer(source) ? source : await readFile(source);
      yield* workbookAsCsv(bytes, layout);
    } else yield* unpack(await bytesOf(zip, onlyTable(entries)), layout);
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
 * Yields the bytes of the table in a gzip, a zip or a workbook, and any other bytes
 * as they are. `layout` chooses a workbook's sheet. With their `path`, a zip need
 * not be held in memory.
 */
export async function* unpack(bytes, layout, path) {
  const rest = bytes[Symbol.asyncIterator]();
  const { done, value: first } = await rest.next();
  if (done) return;
  async function* all() {
    yield first;
    yield* rest;
  }
  const signature = Buffer.from(first.subarray(0, 4)).toString('hex');
  try {
    if (signature === '504b0304') {
      yield* unzip(path ?? (await buffer(all())), layout);
    } else if (signature === 'd0cf11e0') {
      // An .xls, or any workbook that has a password.
      yield* workbookAsCsv(await buffer(all()), layout);
    } else if (signature.startsWith('1f8b')) {
      yield* pipeline(all, createGunzip(), () => {});
    } else yield* all();
  } finally {
    await rest.return();
  }
}
