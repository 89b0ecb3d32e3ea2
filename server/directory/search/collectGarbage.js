import v8 from 'node:v8';
import vm from 'node:vm';

/**
 * On a quiet server V8 would keep a replaced index for hours. To free it by
 * detaching its buffers would slow every typed array in the process by a fifth.
 */
export function collectGarbage() {
  v8.setFlagsFromString('--expose-gc');
  vm.runInNewContext('gc')();
}
