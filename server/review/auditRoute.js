import { setImmediate as nextTurn } from 'node:timers/promises';
import * as z from 'zod';
import { line, oneOf } from '../../rules/fields.js';
import { readCode } from '../../rules/followUp.js';
import { REPORT_KINDS } from '../../rules/review.js';
import { zoneOfCounty } from '../../rules/time.js';
import { audit, entriesAfter, pageOfEntries } from '../platform/audit.js';
import { listQuery, pageReply } from '../platform/http/listSchemas.js';
import { sendCsv } from '../platform/http/sendCsv.js';
import { localTime } from '../platform/localTime.js';
import { findCasesBy } from '../reports/cases/queries.js';
import { actorOf, currentAccount, requireSupervisor } from './access.js';
import { day, endOf, startOf } from './days.js';

const BATCH = 500;
const COLUMNS = [
  ...['at', 'atLocal', 'actor', 'action'],
  ...['refCode', 'kind', 'subjectId', 'detail'],
];

const text = line('fields.invalid', 254);

const entry = z.object({
  at: z.string(),
  actor: z
    .string()
    .describe('An e-mail address, token:NAME, operator or license import.'),
  action: z.string(),
  subjectId: z
    .string()
    .describe('A report, link, holder or public case, a reviewer or a token.'),
  refCode: z.string().nullable().describe('If the subject is a report.'),
  kind: z.enum(REPORT_KINDS).nullable(),
  detail: z
    .union([z.record(z.string(), z.unknown()), z.string()])
    .nullable()
    .describe('An object. Entries made before 0.2.0 have a sentence.'),
});

async function withCodes(db, entries) {
  const ids = entries.map(({ subjectId }) => subjectId);
  const cases = await findCasesBy(db, 'id', ids);
  const byId = new Map(cases.map((record) => [record.id, record]));
  return entries.map((one) => {
    const { kind = null, refCode = null } = byId.get(one.subjectId) ?? {};
    return { ...one, kind, refCode };
  });
}

async function readFilters(db, { from, refCode, to, ...filters }) {
  const cases =
    refCode && (await findCasesBy(db, 'refCode', [readCode(refCode)]));
  return {
    ...filters,
    before: to && endOf(to),
    since: from && startOf(from),
    subjectIds: cases?.map(({ id }) => id),
  };
}

async function* csvBatches(request, filters, sort) {
  const { db } = request.server;
  let after;
  do {
    requireSupervisor(await currentAccount(request));
    const entries = await entriesAfter(db, filters, {
      after,
      limit: BATCH,
      sort,
    });
    yield (await withCodes(db, entries)).map((one) => ({
      ...one,
      atLocal: localTime(one.at, zoneOfCounty()),
    }));
    after = entries[BATCH - 1]?.seq;
    await nextTurn();
  } while (after);
}

export function addAuditRoute(app) {
  const { db } = app;
  app.get('/admin/audit', {
    schema: {
      summary: 'Who did what and when. No route changes or deletes an entry',
      querystring: listQuery({
        subjectId: text,
        refCode: text.describe('The trail of this report.'),
        actor: text.toLowerCase(),
        action: text.describe('Such as report_opened or reports_exported.'),
        from: day.describe('The first day, in Central time.'),
        to: day.describe('The last day.'),
        sort: oneOf(['oldest', 'newest']).describe(
          'By default, the oldest first.',
        ),
        format: oneOf(['json', 'csv']),
      }),
      response: { 200: pageReply(entry) },
    },
    async handler(request, reply) {
      const { format, page, sort, ...typed } = request.query;
      const filters = await readFilters(db, typed);
      if (format !== 'csv') {
        const found = await pageOfEntries(db, filters, { page, sort });
        return { ...found, items: await withCodes(db, found.items) };
      }
      await audit(db, actorOf(request.account), 'audit_exported', 'all', {
        filters: typed,
      });
      const batches = csvBatches(request, filters, sort);
      return sendCsv(reply, { batches, columns: COLUMNS, name: 'audit' });
    },
  });
}
