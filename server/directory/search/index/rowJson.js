import { bestPermitStatus } from '../../../../rules/businesses.js';
import { allocate } from './allocate.js';
import Column from './Column.js';

// Each business is serialized once, without its closing brace so that a distance
// can follow. A pin's fields come first: a pin is the start of the same bytes.
const BLOCK_BYTES = 2 ** 26;
const [BLOCK, START, PIN_END, END] = [0, 1, 2, 3];
const PLACE_SIZE = 4;
const [COMMA, CLOSING_BRACE] = Buffer.from(',}');

/** A business as the API gives it. */
export const withStatus = (business) => ({
  id: business.id,
  tradeName: business.tradeName,
  type: business.type,
  address: business.address,
  city: business.city,
  lat: business.lat,
  lon: business.lon,
  locationPrecision: business.locationPrecision,
  status: bestPermitStatus(business.permits) ?? 'cancelled',
  permitHolderId: business.permitHolderId,
  ownerName: business.ownerName,
  state: business.state,
  zip: business.zip,
  county: business.county,
  updatedAt: business.updatedAt,
  permits: business.permits,
});

// Inside a JSON string the quotes would be escaped, so this is always the key.
const AFTER_PIN = ',"permitHolderId":';

export class JsonWriter {
  #blocks = [];
  #block = Buffer.alloc(0);
  #used = 0;
  #places;

  constructor(expectedRows) {
    this.#places = new Column(Uint32Array, expectedRows * PLACE_SIZE);
  }

  add(business) {
    const json = JSON.stringify(business);
    if (this.#used + 3 * json.length > this.#block.length) {
      this.#block = Buffer.alloc(Math.max(BLOCK_BYTES, 3 * json.length));
      this.#blocks.push(this.#block);
      this.#used = 0;
    }
    const start = this.#used;
    this.#used += this.#block.write(json, start) - 1;
    this.#places.push(this.#blocks.length - 1);
    this.#places.push(start);
    this.#places.push(
      start + Buffer.byteLength(json.slice(0, json.indexOf(AFTER_PIN))),
    );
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
    return { blocks: this.#blocks, places };
  }
}

/** `{"items": rows, ...rest}` as bytes. `extras` has more members for each item. */
function listJson({ blocks, places }, rows, endField, rest, extras) {
  const head = '{"items":[';
  const tail = `],${JSON.stringify(rest).slice(1)}`;
  let size =
    head.length + Buffer.byteLength(tail) + Math.max(2 * rows.length - 1, 0);
  for (let i = 0; i < rows.length; i += 1) {
    const at = rows[i] * PLACE_SIZE;
    size +=
      places[at + endField] - places[at + START] + (extras?.[i].length ?? 0);
  }

  const body = Buffer.allocUnsafe(size);
  let used = body.write(head);
  for (let i = 0; i < rows.length; i += 1) {
    const at = rows[i] * PLACE_SIZE;
    const bytes = blocks[places[at + BLOCK]].subarray(
      places[at + START],
      places[at + endField],
    );
    if (i > 0) body[used++] = COMMA;
    body.set(bytes, used);
    used += bytes.length;
    if (extras) used += body.write(extras[i], used);
    body[used++] = CLOSING_BRACE;
  }
  body.write(tail, used);
  return body;
}

export const pageJson = (json, { distancesKm, rows }, rest) =>
  listJson(
    json,
    rows,
    END,
    rest,
    distancesKm?.map((km) => `,"distanceKm":${km}`),
  );

export const pinsJson = (json, { rows }, rest) =>
  listJson(json, rows, PIN_END, rest);
