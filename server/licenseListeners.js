import { dropSampleAliases } from './directory/aliases/queries.js';
import { counted } from './directory/files/RowTally.js';
import { applyLicenseChanges } from './people/permit-links/licenseChanges.js';
import { followPermitHolders } from './reports/breach-reports/licenseChanges.js';
import { followMergedBusinesses } from './reports/cases/queries.js';
import { dropSampleReports } from './sample/sampleReports.js';

async function followLinks(trx, changes, settings) {
  const { closedAccounts, revokedLinks } = await applyLicenseChanges(
    trx,
    changes,
    settings,
  );
  return [
    revokedLinks > 0 &&
      `Revoked ${counted(revokedLinks, 'permit link')}, because the holder changed.`,
    changes.sampleRetired &&
      `Also closed ${counted(closedAccounts, 'demonstration account')}.`,
  ];
}

// Reports follow the links as they then stand.
const LISTENERS = [
  dropSampleAliases,
  followLinks,
  followPermitHolders,
  followMergedBusinesses,
  dropSampleReports,
];

/**
 * What follows a license import, in its publishing transaction. Each listener
 * is called as `(trx, changes, settings)`, and may resolve to sentences for the
 * import's summary. In directory/licenses, holders.js and carryOver.js describe
 * the changes.
 */
export const licenseListeners = (settings) =>
  LISTENERS.map((listen) => (trx, changes) => listen(trx, changes, settings));
