import { formatCount } from '../files/RowTally.js';
import OperatorError from '../../platform/OperatorError.js';
import { hasNewHolder } from './holders.js';

const MAX_SHARE_HARMED = 0.1;
// The state's file keeps even expired permits, so few ever leave it.
const MAX_SHARE_DROPPED = 0.005;
const DROPS_ALWAYS_ALLOWED = 20;

export const refusal = (cause) =>
  new OperatorError(
    `${cause} Nothing was changed. If the file is right, import it with --force.`,
  );

/** What the file's licenses (by number) would do to the listed permits. */
export function countChanges(stored, licenses) {
  const changes = {
    added: licenses.size,
    deactivated: 0,
    dropped: 0,
    newHolder: 0,
  };
  for (const business of stored) {
    if (!business.listed) continue;
    for (const permit of business.permits) {
      const now = licenses.get(permit.number);
      if (!now) {
        changes.dropped += 1;
        continue;
      }
      changes.added -= 1;
      if (hasNewHolder(now, business)) {
        changes.newHolder += 1;
      } else if (permit.status === 'active' && now.permit.status !== 'active') {
        changes.deactivated += 1;
      }
    }
  }
  return changes;
}

export function refuseGreatChange(
  edition,
  { deactivated, dropped, newHolder },
) {
  if (
    dropped >
    Math.max(DROPS_ALWAYS_ALLOWED, edition.permits * MAX_SHARE_DROPPED)
  ) {
    throw refusal(
      `The file may be cut short: it would drop ${formatCount(dropped)} of the ${formatCount(edition.permits)} permits, which is over half a percent.`,
    );
  }
  const harmed = deactivated + dropped + newHolder;
  if (harmed <= edition.permits * MAX_SHARE_HARMED) return;
  const effects = [
    [dropped, 'drop'],
    [deactivated, 'deactivate'],
    [newHolder, 'change the holder of'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, verb]) => `${verb} ${formatCount(count)}`);
  throw refusal(
    `The file would ${effects.join(' and ')} of the ${formatCount(edition.permits)} permits, which is over a tenth.`,
  );
}
