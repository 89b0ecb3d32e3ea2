import { invalidInput } from '../../platform/problems.js';
import {
  casesInFeed,
  lastPosition,
  positionChanges,
} from '../../reports/cases/feedQueries.js';
import { viewOfCase } from '../views.js';

export const FEED_PAGE = 500;

export async function changesAfter(db, after = 0) {
  // After a restore from a backup, such a cursor would skip changes unnoticed.
  if (after > (await lastPosition(db))) {
    throw invalidInput({ after: 'review.cursor' });
  }
  await positionChanges(db, FEED_PAGE);
  const records = await casesInFeed(db, after, FEED_PAGE);
  return {
    items: records.map((record) => ({
      ...viewOfCase(record),
      erased: Boolean(record.erased),
    })),
    next: String(records.at(-1)?.feedPosition ?? after),
  };
}
