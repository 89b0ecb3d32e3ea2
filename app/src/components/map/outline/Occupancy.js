// Cells this far apart share a key, which keeps it a small integer. No map is as wide.
const WRAP = 0x3fff;

const keyOf = (column, row) => ((column & WRAP) << 14) | (row & WRAP);

/** Which parts of a map have something on them, to the nearest `grain` of screen points. */
export default class Occupancy {
  cells = new Set();

  constructor(grain) {
    this.grain = grain;
  }

  has({ x, y }) {
    return this.cells.has(
      keyOf(Math.floor(x / this.grain), Math.floor(y / this.grain)),
    );
  }

  /** Of a box around `x` and `y`. */
  add({ height, width, x, y }) {
    const [left, right, top, bottom] = [
      x - width / 2,
      x + width / 2,
      y - height / 2,
      y + height / 2,
    ].map((edge) => Math.floor(edge / this.grain));
    for (let column = left; column <= right; column += 1) {
      for (let row = top; row <= bottom; row += 1)
        this.cells.add(keyOf(column, row));
    }
  }
}
