import { permitKey } from '../../rules/permitNumbers.js';
import { everyPermit } from './records.js';
import { byStatus } from './statuses.js';

/**
 * Maps the key of each current and legacy number to its permit. A legacy number
 * that several permits share goes to the one with the best status.
 */
export function permitsByKey(businesses) {
  const permits = businesses.flatMap(everyPermit);
  const byKey = new Map();
  for (const permit of permits) {
    if (!permit.legacyNumber) continue;
    const key = permitKey(permit.legacyNumber);
    const rival = byKey.get(key);
    if (!rival || byStatus(permit, rival) < 0) byKey.set(key, permit);
  }
  for (const permit of permits) byKey.set(permitKey(permit.number), permit);
  return byKey;
}
