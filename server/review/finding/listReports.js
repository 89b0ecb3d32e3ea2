import { readCode, REF_CODE_LENGTH } from '../../../rules/followUp.js';
import { viewsOf } from '../views.js';
import { casesAfter, pageOfCases } from './queries.js';

/** Reads a reference code as a caller gives it: in `refCode`, or as `q` or a word of it. */
export async function withCodeRead(db, { q, refCode, ...filters }) {
  if (refCode) return { ...filters, q, refCode: readCode(refCode) };
  const codes = q ? [q, ...q.split(/[^\w-]+/)].map(readCode) : [];
  for (const code of new Set(
    codes.filter(({ length }) => length === REF_CODE_LENGTH),
  )) {
    const asCode = { ...filters, refCode: code };
    if ((await casesAfter(db, asCode, { limit: 1 })).length > 0) return asCode;
  }
  return { ...filters, q };
}

export async function listReports(db, filters, options) {
  const found = await pageOfCases(db, filters, options);
  return { ...found, items: await viewsOf(db, found.items) };
}
