import { addDemoAccounts } from '../people/demo.js';
import { approximatePosition } from '../directory/geocoding/centers.js';
import RowTally from '../directory/files/RowTally.js';
import {
  BUSINESSES,
  VIOLATIONS,
  writeEdition,
} from '../directory/editions/editions.js';
import { writeBriefly } from '../directory/files/batches.js';
import { mergeCases } from '../directory/violations/mergeCases.js';
import { carryOver } from '../directory/licenses/carryOver.js';
import {
  inIdOrder,
  saveBusinesses,
} from '../directory/licenses/saveBusinesses.js';
import { groupLicenses } from '../directory/licenses/groupLicenses.js';
import { licenseReader } from '../directory/licenses/licenseRow.js';
import { currentDataset } from '../directory/licenses/queries.js';
import { tidyPlaces } from '../directory/licenses/tidyPlaces.js';
import { DEMO_DOMAIN, DEMO_HOLDER_ID, DEMO_REVIEWER_EMAIL } from './demo.js';
import { sampleRows } from './sampleRows.js';

/** The rows go the way of a real file's, but bring their own exact pins. */
function sampleBusinesses(rows, now) {
  const licenses = rows.map(licenseReader(new RowTally()));
  tidyPlaces(licenses);
  const businesses = groupLicenses(licenses, new Map());
  const byNumber = new Map(rows.map((row) => [row.number, row]));
  for (const business of businesses) {
    const { lat, lon, zip } = byNumber.get(business.permits[0].number);
    Object.assign(
      business,
      lat
        ? { lat, lon, locationPrecision: 'address' }
        : approximatePosition({ zip }),
    );
  }
  return carryOver(businesses, [], new Map(), now).all;
}

/** Loads the fictional sample, unless there is license data of any kind. */
export async function loadSample(db) {
  if (await currentDataset(db)) return;
  const now = new Date();
  const asOf = now.toISOString();
  const { cases, rows } = sampleRows(now.getFullYear());
  const businesses = sampleBusinesses(rows, asOf);
  await writeEdition(db, BUSINESSES, async (draft) => {
    if (draft.base.asOf) return;
    const counts = await saveBusinesses(draft, inIdOrder(businesses));
    await writeEdition(db, VIOLATIONS, async (violations) => {
      await violations.add('violations', mergeCases([], cases).cases);
      await writeBriefly(db, async (trx) => {
        await draft.publish(trx, { ...counts, asOf, sample: 1 });
        await violations.publish(trx);
        await addDemoAccounts(trx, {
          domain: DEMO_DOMAIN,
          holderId: DEMO_HOLDER_ID,
          reviewerEmail: DEMO_REVIEWER_EMAIL,
        });
      });
    });
  });
}
