import { formatCount } from '../files/RowTally.js';
import OperatorError from '../../platform/OperatorError.js';
import { isChangeOfHolder } from './holders.js';
import { LICENSE_FILE } from './licenseFile.js';

const MAX_SHARE_HARMED = 0.1;

const refusal = (cause) =>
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
  for (const { listed, permitHolderId, permits } of stored) {
    if (!listed) continue;
    for (const permit of permits) {
      const now = licenses.get(permit.number);
      if (!now) {
        changes.dropped += 1;
        continue;
      }
      changes.added -= 1;
      if (now.holderId && isChangeOfHolder(permitHolderId, now.holderId)) {
        changes.newHolder += 1;
      } else if (permit.status === 'active' && now.permit.status !== 'active') {
        changes.deactivated += 1;
      }
    }
  }
  return changes;
}

export function refuseLostColumns(edition, fields) {
  const lost = JSON.parse(edition.fileColumns)
    .filter((field) => !fields.includes(field))
    .map((field) => `"${LICENSE_FILE.columns[field][0]}"`);
  if (lost.length === 0) return;
  throw refusal(
    `The file has lost ${lost.length === 1 ? 'a column' : 'columns'} that the last one had: ${lost.join(', ')}.`,
  );
}

export function refuseGreatChange(
  edition,
  { deactivated, dropped, newHolder },
) {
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
