const ROW_RANGE = 2 ** 24;

/**
 * Keeps the `size` rows of lowest rank, a whole number below 2 ** 29. Of two rows
 * with one rank, the earlier is the better.
 */
export default class TopRows {
  #heap = [];
  #size;
  #worstKey = Infinity;

  constructor(size) {
    this.#size = size;
  }

  couldKeep(rank) {
    return rank * ROW_RANGE < this.#worstKey;
  }

  offer(rank, row) {
    const key = rank * ROW_RANGE + row;
    if (key < this.#worstKey) this.#keep(key);
  }

  #keep(key) {
    const heap = this.#heap;
    if (heap.length < this.#size) this.#rise(key);
    else this.#sink(key);
    if (heap.length === this.#size) this.#worstKey = heap[0];
  }

  #rise(key) {
    const heap = this.#heap;
    let at = heap.push(key) - 1;
    for (; at > 0 && heap[(at - 1) >> 1] < key; at = (at - 1) >> 1) {
      heap[at] = heap[(at - 1) >> 1];
    }
    heap[at] = key;
  }

  #sink(key) {
    const heap = this.#heap;
    let at = 0;
    for (let child = 1; child < heap.length; child = 2 * at + 1) {
      if (child + 1 < heap.length && heap[child + 1] > heap[child]) child += 1;
      if (heap[child] <= key) break;
      heap[at] = heap[child];
      at = child;
    }
    heap[at] = key;
  }

  /** The kept rows, best first, after the first `skip`. Empties the list. */
  take(skip) {
    const heap = this.#heap;
    const rows = [];
    while (heap.length > skip) {
      rows.push(heap[0] - Math.floor(heap[0] / ROW_RANGE) * ROW_RANGE);
      const last = heap.pop();
      if (heap.length > 0) this.#sink(last);
    }
    return rows.reverse();
  }
}
