import { UNITS_PER_DEGREE } from '../geocoding/addressPoints.js';

// These two bound the memory of an import, whatever the file's size and order.
const MAX_POINTS = 2_000_000;
const MAX_STREETS = 300_000;

/** Gathers address points, and gives them back as rows of `addressPoints`. */
export default class PointPacker {
  // Four integers a point: the one before it on its street, number, lat, lon.
  #points = new Int32Array(4 * (MAX_POINTS + 1));
  #count = 0;
  #lastPointOf = new Map();

  get isFull() {
    return this.#count === MAX_POINTS || this.#lastPointOf.size === MAX_STREETS;
  }

  add({ city, lat, lon, number, street, zip }) {
    const key = [street.name, zip, city, street.direction, street.suffix].join(
      '\t',
    );
    this.#count += 1;
    const at = 4 * this.#count;
    this.#points[at] = this.#lastPointOf.get(key) ?? 0;
    this.#points[at + 1] = number;
    this.#points[at + 2] = Math.round(lat * UNITS_PER_DEGREE);
    this.#points[at + 3] = Math.round(lon * UNITS_PER_DEGREE);
    this.#lastPointOf.set(key, at);
  }

  /** Yields the rows in the order of their index, and leaves the packer empty. */
  *drain() {
    for (const key of [...this.#lastPointOf.keys()].sort()) {
      const [name, zip, city, direction, suffix] = key.split('\t');
      const packed = this.#pack(this.#lastPointOf.get(key));
      yield { city, direction, name, suffix, zip, ...packed };
    }
    this.#lastPointOf.clear();
    this.#count = 0;
  }

  #pack(last) {
    const points = this.#points;
    const starts = [];
    for (let at = last; at !== 0; at = points[at]) starts.push(at);
    const numbers = Buffer.allocUnsafe(4 * starts.length);
    const positions = Buffer.allocUnsafe(8 * starts.length);
    starts.forEach((at, index) => {
      numbers.writeInt32LE(points[at + 1], 4 * index);
      positions.writeInt32LE(points[at + 2], 8 * index);
      positions.writeInt32LE(points[at + 3], 8 * index + 4);
    });
    return { numbers, positions };
  }
}
