// Without either of these, a server holds half as much again after a few imports.
import v8 from 'node:v8';
import vm from 'node:vm';

// glibc keeps freed blocks of up to 32 MB for itself, so the server would grow with
// each new index. A larger block goes back to the system when it is freed, and the
// part of it that is never written takes no memory.
const RETURNED_BYTES = 33 * 2 ** 20;
const SMALL_BYTES = 2 ** 20;

/** A typed array of zeros. */
export function allocate(Type, length) {
  const bytes = length * Type.BYTES_PER_ELEMENT;
  const room = bytes < SMALL_BYTES ? bytes : Math.max(bytes, RETURNED_BYTES);
  return new Type(new ArrayBuffer(room), 0, length);
}

/**
 * On a quiet server V8 would keep a replaced index for hours. To free it by
 * detaching its buffers would slow every typed array in the process by a fifth.
 */
export function collectGarbage() {
  v8.setFlagsFromString('--expose-gc');
  vm.runInNewContext('gc')();
}
