import { DAY_MS, formatMoment } from '../../../rules/time.js';
import { currentDataset } from './queries.js';
import { lastRefreshFailure } from './refreshQueries.js';

const STALE_AFTER_MS = 2 * DAY_MS;

const inTexas = (moment) => formatMoment(moment, 'America/Chicago');

/** Sentences for /health about license data that is missing or going stale. */
export async function dataWarnings(db, { licenseSource }) {
  const dataset = await currentDataset(db);
  const { failedAt, failure } = await lastRefreshFailure(db);
  const importedAt = dataset && !dataset.sample ? dataset.importedAt : '';
  const warnings = [];
  if (!dataset) warnings.push('No license data is loaded yet.');
  if (importedAt && Date.now() - Date.parse(dataset.asOf) > STALE_AFTER_MS) {
    warnings.push(
      `The license data is stale: its file dates from ${inTexas(dataset.asOf)}.`,
    );
  }
  if (licenseSource && failedAt && failedAt > importedAt) {
    warnings.push(
      `The refresh of the license data failed on ${inTexas(failedAt)}. ${failure}`,
    );
  }
  return warnings;
}
