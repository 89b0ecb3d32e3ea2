import { permitKey } from '../../../rules/permitNumbers.js';
import { everyPermit } from './records.js';
import { byStatus } from './statuses.js';

/**
 * Gathers the rows that lead from each current and legacy number to its permit.
 * A legacy number that several permits share goes to the one with the best
 * status, and never hides a current number.
 */
export default class PermitKeys {
  #byKey = new Map();

  add(business) {
    const holderId = business.permitHolderId;
    for (const { businessId, legacyNumber, number, status } of everyPermit(
      business,
    )) {
      const permit = { businessId, holderId, number, status };
      this.#byKey.set(permitKey(number), permit);
      const key = legacyNumber && permitKey(legacyNumber);
      if (!key) continue;
      const rival = this.#byKey.get(key);
      if (
        !rival ||
        (permitKey(rival.number) !== key && byStatus(permit, rival) < 0)
      ) {
        this.#byKey.set(key, permit);
      }
    }
  }

  *rows() {
    for (const key of [...this.#byKey.keys()].sort()) {
      const { businessId, holderId, number } = this.#byKey.get(key);
      yield { businessId, holderId, key, number };
    }
  }
}
