import { Problem } from '../../platform/problems.js';

/**
 * Caps the bytes that all uploads together hold in memory. The function that it
 * returns runs `work(hold)`, and frees what that held when it ends.
 */
export function createUploadBudget(maxBytes) {
  let total = 0;
  return async (work) => {
    let own = 0;
    let hasEnded = false;
    function hold(byteCount) {
      if (hasEnded || total + byteCount > maxBytes) {
        throw new Problem('unavailable', { retryAfter: 5 });
      }
      own += byteCount;
      total += byteCount;
    }
    try {
      return await work(hold);
    } finally {
      hasEnded = true;
      total -= own;
    }
  };
}
