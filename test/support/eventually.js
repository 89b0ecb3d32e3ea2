import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Calls `probe` until it gives something truthy, and resolves to that.
 * `what` names it in the failure.
 */
export async function eventually(probe, what = 'a condition', ms = 30_000) {
  const deadline = performance.now() + ms;
  for (;;) {
    const result = await probe();
    if (result) return result;
    if (performance.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}.`);
    }
    await sleep(25);
  }
}
