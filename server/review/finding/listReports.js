import { readCode } from '../../../rules/followUp.js';
import { viewsOf } from '../views.js';
import { casesAfter, pageOfCases } from './queries.js';

/** Reads a reference code as a caller gives it, in `refCode` or alone in `q`. */
export async function withCodeRead(db, { q, refCode, ...filters }) {
  if (refCode) return { ...filters, q, refCode: readCode(refCode) };
  const asCode = { kind: filters.kind, refCode: q && readCode(q) };
  const isCode =
    asCode.refCode && (await casesAfter(db, asCode, { limit: 1 })).length > 0;
  return isCode ? { ...filters, ...asCode } : { ...filters, q };
}

export async function listReports(db, filters, options) {
  const found = await pageOfCases(db, filters, options);
  return { ...found, items: await viewsOf(db, found.items) };
}
