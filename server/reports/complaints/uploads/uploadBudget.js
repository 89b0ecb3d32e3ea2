import { Problem } from '../../../platform/problems.js';

/**
 * Caps the bytes that uploads hold in memory: all together, and one address's.
 * The function that it returns runs `work(hold)` for an address, and frees what
 * that held when it ends.
 */
export function createUploadBudget(maxBytes, shareBytes) {
  const shares = new Map();
  let total = 0;

  function add(address, byteCount) {
    const share = (shares.get(address) ?? 0) + byteCount;
    if (share === 0) shares.delete(address);
    else shares.set(address, share);
    total += byteCount;
  }

  const fits = (address, byteCount) =>
    total + byteCount <= maxBytes &&
    (shares.get(address) ?? 0) + byteCount <= shareBytes;

  return async (address, work) => {
    let own = 0;
    let hasEnded = false;
    function hold(byteCount) {
      if (hasEnded || !fits(address, byteCount)) {
        throw new Problem('unavailable', { retryAfter: 5 });
      }
      own += byteCount;
      add(address, byteCount);
    }
    try {
      return await work(hold);
    } finally {
      hasEnded = true;
      add(address, -own);
    }
  };
}
