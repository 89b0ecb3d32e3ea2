import { Problem } from '../problems.js';

/**
 * Caps the bytes that all uploads together hold in memory. The function that it
 * returns runs `work(hold)`, and frees what that held when it ends.
 */
export function createUploadBudget(maxBytes) {
  let total = 0;
  return async (work) => {
    let own = 0;
    try {
      return await work((byteCount) => {
        own += byteCount;
        total += byteCount;
        if (total > maxBytes) {
          throw new Problem('unavailable', { retryAfter: 5 });
        }
      });
    } finally {
      total -= own;
    }
  };
}
