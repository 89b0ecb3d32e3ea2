import { line, oneOf, yesOrNo } from '../../../rules/fields.js';
import { readCode, REF_CODE_LENGTH } from '../../../rules/followUp.js';
import {
  CROWD_SIZE,
  OUTCOMES,
  PRIORITIES,
  REPORT_CATEGORIES,
  REPORT_KINDS,
  SORTS,
  STATUSES_OF,
} from '../../../rules/review.js';
import { countyName } from '../../directory/geocoding/centers.js';
import { findBusiness } from '../../directory/licenses/queries.js';
import { listQuery } from '../../platform/http/listSchemas.js';
import { day } from '../days.js';
import { casesWhere } from './queries.js';

const text = line('fields.invalid', 254);

const counties = line('fields.invalid', 4000)
  .transform((names) =>
    names.split(',').map((name) => countyName(name.trim()) ?? name.trim()),
  )
  .describe('One or several, with commas.');

const filtersOf = (kind) => ({
  ...(!kind && { kind: oneOf(REPORT_KINDS) }),
  status: oneOf(STATUSES_OF[kind ?? 'complaint']),
  open: yesOrNo.describe('Any status but closed.'),
  category: oneOf(REPORT_CATEGORIES),
  q: text.describe(
    'Whole words, all of which must be in the text, place, additions, notes, messages or case number. A report is not found by its own reporter’s name, e-mail or phone. A reference code among them works as refCode.',
  ),
  refCode: text.describe(
    'In either case, with or without dashes. It overrides all other filters.',
  ),
  businessId: text,
  county: counties,
  from: day.describe('The first day received, in Central time.'),
  to: day.describe('The last day received.'),
  night: day.describe('The day on which the incident’s night began.'),
  priority: oneOf(PRIORITIES),
  assignee: text.describe('A reviewer’s address or an office, in either case.'),
  assigned: yesOrNo,
  caseNumber: text,
  outcome: oneOf(OUTCOMES),
  late: yesOrNo.describe('A breach report that came after its deadline.'),
  unreportedFight: yesOrNo.describe('As in a row’s field of that name.'),
  hold: yesOrNo,
  unread: yesOrNo,
  trial: yesOrNo,
});

/** The query string of one kind's list or, with no kind, of the list of both. */
export const reportQuery = (kind) =>
  listQuery({
    ...filtersOf(kind),
    sort: oneOf(SORTS).describe('By default, the oldest first.'),
    group: oneOf(['business']).describe(
      `Makes one row, with groupSize, of more than ${CROWD_SIZE} matching open violation reports on one business.`,
    ),
    format: oneOf(['json', 'csv']).describe(
      'A CSV file has every match, with local times beside those in UTC.',
    ),
    reporter: yesOrNo.describe(
      'Puts the reporters in a CSV file. For supervisors only.',
    ),
  });

/** The case, erased or not, whose code is `refCode`, `q` or a word of `q`. */
async function findByCode(db, account, { kind, q = '', refCode }) {
  const typed = refCode ? [refCode] : [q, ...q.split(/[^\w-]+/)];
  for (const code of new Set(typed.map(readCode))) {
    if (code.length !== REF_CODE_LENGTH) continue;
    const found = await casesWhere(db, account, { kind, refCode: code })
      .select(['refCode', 'erased'])
      .orderBy('erased')
      .executeTakeFirst();
    if (found) return found;
  }
  return undefined;
}

/**
 * What a request to the list of `kind` asks for: `{ filters, options }`, and
 * `erased` if that is the code of a purged report.
 */
export async function readQuery({ account, query, server: { db } }, kind) {
  const { format, group, page, reporter, sort, ...filters } = query;
  const options = { format, group, page, reporter, sort };
  const found = await findByCode(db, account, { ...filters, kind });
  if (found) {
    const erased = Boolean(found.erased) || undefined;
    return { erased, filters: { kind, refCode: found.refCode }, options };
  }
  // Businesses that became one answer to either id.
  filters.businessId &&=
    (await findBusiness(db, filters.businessId))?.id ?? filters.businessId;
  return { filters: { kind, ...filters }, options };
}
