import { DAY_MS, formatMoment } from '../../../rules/time.js';
import { isRecent } from '../../platform/clock.js';
import { counted, formatCount } from '../files/RowTally.js';
import { currentDataset, lastRefreshFailure } from './queries.js';

const STALE_AFTER_MS = 2 * DAY_MS;

// The state's file had 126,161 rows in August 2026, and keeps even expired permits.
const FEWEST_PERMITS = 100_000;

/** A file that is cut between two rows shows it only by its size. */
export const partialFileWarning = (permits) =>
  permits < FEWEST_PERMITS &&
  `This is only a part of the state's license file: it has ${counted(permits, 'permit')}, and the whole has well over ${formatCount(FEWEST_PERMITS)}. It may be cut short or filtered. Download it again, and run: liquor-search import licenses FILE|URL`;

const inTexas = (moment) => formatMoment(moment, 'America/Chicago');

/** Sentences for /health about license data that is missing or going stale. */
export async function dataWarnings(db, { licenseSource }) {
  const dataset = await currentDataset(db);
  const { failedAt, failure } = await lastRefreshFailure(db);
  const importedAt = dataset && !dataset.sample ? dataset.importedAt : '';
  const warnings = [];
  if (!dataset) warnings.push('No license data is loaded yet.');
  if (importedAt && !isRecent(dataset.asOf, STALE_AFTER_MS)) {
    warnings.push(
      `The license data is stale: its file dates from ${inTexas(dataset.asOf)}.`,
    );
  }
  if (licenseSource && failedAt > importedAt && isRecent(failedAt, DAY_MS)) {
    warnings.push(
      `The refresh of the license data failed on ${inTexas(failedAt)}. ${failure}`,
    );
  }
  return warnings;
}
