import { createHash } from 'node:crypto';
import { publishedUploads } from '../files/Upload.js';
import { findStoredBusiness } from '../licenses/queries.js';
import { everyPermit } from '../licenses/records.js';

/** A case is known by these. Its outcome may change from one file to the next. */
export const caseKey = ({ category, date, permitNumber }) =>
  [permitNumber, date, category.toLowerCase()].join('\n');

/** The cases of these permits, each as the last file that had it gave it. */
export async function casesOf(db, permitNumbers) {
  if (permitNumbers.length === 0) return [];
  const rows = await db
    .selectFrom('violations')
    .selectAll()
    .where('upload', 'in', publishedUploads(db, 'violations'))
    .where('permitNumber', 'in', permitNumbers)
    .orderBy('upload')
    .execute();
  const latest = new Map(rows.map((row) => [caseKey(row), row.upload]));
  return rows.filter((row) => row.upload === latest.get(caseKey(row)));
}

const idOf = (row) =>
  createHash('sha256')
    .update(`${caseKey(row)}\n${row.outcome}`)
    .digest('hex')
    .slice(0, 16);

/** Newest first. Cases belong to permits, so they follow them between files. */
export async function violationsOf(db, businessId) {
  const business = await findStoredBusiness(db, businessId);
  if (!business) return [];
  const numbers = everyPermit(business).map((permit) => permit.number);
  return (await casesOf(db, numbers))
    .map((row) => ({
      id: idOf(row),
      businessId,
      date: row.date,
      category: row.category,
      outcome: row.outcome,
    }))
    .sort((a, b) => b.date.localeCompare(a.date) || a.id.localeCompare(b.id));
}
