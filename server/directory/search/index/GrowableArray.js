import { allocate } from './memory.js';

/** A typed array that grows. Room that is never written takes no memory. */
export default class GrowableArray {
  length = 0;

  constructor(Type, expectedLength) {
    this.values = allocate(Type, Math.max(16, expectedLength));
  }

  /** Makes room for `count` more values, and returns where they go. */
  extend(count) {
    const at = this.length;
    this.length += count;
    if (this.length > this.values.length) {
      const larger = allocate(this.values.constructor, this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    return at;
  }

  push(value) {
    const at = this.extend(1);
    this.values[at] = value;
  }

  toArray() {
    return this.values.subarray(0, this.length);
  }
}
