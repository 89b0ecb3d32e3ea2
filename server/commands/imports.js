import { importAddresses } from '../directory/addresses/importAddresses.js';
import { importAliases } from '../directory/aliases/importAliases.js';
import { importLicenses } from '../directory/licenses/importLicenses.js';
import { importStreets } from '../directory/streets/importStreets.js';
import { importViolations } from '../directory/violations/importViolations.js';
import { licenseListeners } from '../licenseListeners.js';
import { withProgress } from './progress.js';
import { withDatabase } from './withDatabase.js';

const command = (importer) =>
  withDatabase(async ({ db, settings }, source, { force }) => {
    const { report } = await withProgress((onProgress) =>
      importer(db, source, {
        appToken: settings.licenseAppToken,
        force,
        listeners: licenseListeners(settings),
        onProgress,
      }),
    );
    console.log(report);
  });

export const addresses = command(importAddresses);
export const aliases = command(importAliases);
export const licenses = command(importLicenses);
export const streets = command(importStreets);
export const violations = command(importViolations);
