import GrowableArray from './GrowableArray.js';
import { allocate } from './memory.js';

// Each business is serialized once, up to the value of its `violationCount`, so that
// what changes and what depends on the search can follow.
const LARGEST_BLOCK_BYTES = 2 ** 26;
const ROOM_PER_ROW = 4096;
const [BLOCK, START, END] = [0, 1, 2];
const PLACE_SIZE = 3;
const [COMMA, CLOSING_BRACE] = Buffer.from(',}');

export class JsonWriter {
  #blocks = [];
  #block = Buffer.alloc(0);
  #blockBytes;
  #used = 0;
  #places;

  constructor(expectedRows) {
    this.#blockBytes = Math.min(
      expectedRows * ROOM_PER_ROW,
      LARGEST_BLOCK_BYTES,
    );
    this.#places = new GrowableArray(Uint32Array, expectedRows * PLACE_SIZE);
  }

  add(business) {
    const json = `${JSON.stringify(business).slice(0, -1)},"violationCount":`;
    if (this.#used + 3 * json.length > this.#block.length) {
      this.#block = Buffer.alloc(Math.max(this.#blockBytes, 3 * json.length));
      this.#blocks.push(this.#block);
      this.#used = 0;
    }
    this.#places.push(this.#blocks.length - 1);
    this.#places.push(this.#used);
    this.#used += this.#block.write(json, this.#used);
    this.#places.push(this.#used);
  }

  /** `order` lists the businesses by row, as numbered by the order they were added in. */
  finish(order) {
    const added = this.#places.values;
    const places = allocate(Uint32Array, order.length * PLACE_SIZE);
    order.forEach((place, row) => {
      const at = place * PLACE_SIZE;
      places.set(added.subarray(at, at + PLACE_SIZE), row * PLACE_SIZE);
    });
    return { blocks: this.#blocks.map(({ buffer }) => buffer), places };
  }
}

function bytesOf({ blocks, places }, row) {
  const at = row * PLACE_SIZE;
  const start = places[at + START];
  const length = places[at + END] - start;
  return new Uint8Array(blocks[places[at + BLOCK]], start, length);
}

export const businessAt = (json, row) =>
  JSON.parse(`${Buffer.from(bytesOf(json, row))}0}`);

/** `{"items": rows, ...rest}` as bytes. `extras` ends each item, in ASCII. */
export function pageJson(json, { extras, rows }, rest) {
  const head = '{"items":[';
  const tail = `],${JSON.stringify(rest).slice(1)}`;
  const businesses = rows.map((row) => bytesOf(json, row));
  let size = head.length + Buffer.byteLength(tail) - Math.sign(rows.length);
  for (let i = 0; i < rows.length; i += 1) {
    size += businesses[i].length + extras[i].length + 2;
  }

  const body = Buffer.allocUnsafe(size);
  let used = body.write(head);
  for (let i = 0; i < rows.length; i += 1) {
    if (i > 0) body[used++] = COMMA;
    body.set(businesses[i], used);
    used += businesses[i].length;
    for (let at = 0; at < extras[i].length; at += 1) {
      body[used++] = extras[i].charCodeAt(at);
    }
    body[used++] = CLOSING_BRACE;
  }
  body.write(tail, used);
  return body;
}
