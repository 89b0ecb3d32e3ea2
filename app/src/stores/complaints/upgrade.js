import { additionKey } from '../followUp/AdditionDrafts.js';

/**
 * Earlier releases let a report change under its id, so the server may have filed
 * another version than the `entry` holds. That one gets its `receipt`, with no claim
 * of what it says, and the changes wait as a report that was not sent.
 */
export async function keepBothVersions(saved, entry, receipt) {
  const { id, refCode, trial, ...unfiled } = entry;
  const { createdAt, followUpKey, keepNothing, kind } = entry;
  await saved.add({
    ...unfiled,
    errors: { report: 'myReports.changesNotSent' },
    id: `${id}-changed`,
    mayHaveArrived: false,
    status: 'failed',
  });
  await saved.add({
    createdAt,
    followUpKey,
    id,
    isEarlierVersion: true,
    keepNothing,
    kind,
    ...receipt,
  });
}

/** Rewrites the entries of releases 0.1 and 0.2 whose state no longer exists. */
export async function upgrade(saved, storage) {
  for (const entry of saved.all) {
    const { id, refCode, reportId, status, trial, unsent } = entry;
    if (status === 'draft') {
      await storage.set(additionKey(reportId), { ...unsent.form, id });
      await saved.remove(id);
    } else if (
      reportId &&
      status === 'failed' &&
      entry.mayHaveArrived === undefined
    ) {
      // There is no asking about an addition, and its changes would be out of reach.
      await saved.update(id, { mayHaveArrived: false });
    } else if (refCode && unsent) {
      await keepBothVersions(saved, entry, { refCode, status, trial });
    }
  }
}
