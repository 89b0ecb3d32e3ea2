import * as z from 'zod';
import { releaseSchema, REPORT_KINDS } from '../../../rules/review.js';
import { audit } from '../../platform/audit.js';
import { REPORTER } from '../../reports/history/recordEvent.js';
import { actorOf } from '../access.js';
import { requireReport } from '../finding/queries.js';
import { historyEvent, wholeReport } from '../schemas.js';
import { historyOf, showReport } from './showReport.js';

// The agency's working state, another report's code, and what repeats the text.
const NEVER_RELEASED = {
  assignee: true,
  duplicateOf: true,
  duplicateOfCode: true,
  excerpt: true,
  hold: true,
  priority: true,
  priorityReason: true,
  unread: true,
};

const released = z.object({
  report: z.union(
    REPORT_KINDS.map((kind) => wholeReport(kind).omit(NEVER_RELEASED)),
  ),
  history: z.array(historyEvent.partial({ actor: true })),
});

/** What its filer and the agency wrote to each other, with no reviewer's name. */
const correspondence = (history) =>
  history
    .filter(
      ({ actor, type }) => actor === REPORTER || type === 'agency_message',
    )
    .map(({ actor, data: { photoIds, policeCaseNo, text }, ...event }) => ({
      ...event,
      data: { photoIds, policeCaseNo, text },
    }));

async function copyOf(db, account, record, { notes, photos, reporter }) {
  const report = await showReport(db, account, record, { reporter });
  const whole = await historyOf(db, account, record, { reporter });
  const history = notes ? whole : correspondence(whole);
  if (!photos) {
    const parts = [report, ...(report.additions ?? [])];
    for (const part of [...parts, ...history.map(({ data }) => data)]) {
      part.photoIds &&= [];
    }
  }
  // A phone's position is where its reporter stood.
  if (!reporter) Object.assign(report, { lat: null, lon: null });
  return { history, report };
}

export function addReleaseRoute(app) {
  const { db } = app;
  app.post('/admin/releases', {
    schema: {
      summary: 'Record a release of reports, and get what may be handed over',
      description:
        'Each call is recorded in each report’s trail. A text can still identify its writer. The stored reports do not change.',
      body: releaseSchema,
      response: {
        200: z.object({
          recipient: z.string(),
          releasedAt: z.string(),
          items: z.array(released),
        }),
      },
    },
    async handler({ account, body: { ids, ...terms } }) {
      const records = [];
      for (const id of new Set(ids)) {
        records.push(await requireReport(db, account, undefined, id));
      }
      const items = [];
      for (const record of records) {
        items.push(await copyOf(db, account, record, terms));
      }
      await db.transaction().execute(async (trx) => {
        for (const { id } of records) {
          await audit(trx, actorOf(account), 'report_released', id, terms);
        }
      });
      const releasedAt = new Date().toISOString();
      return { items, recipient: terms.recipient, releasedAt };
    },
  });
}
