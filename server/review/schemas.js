import * as z from 'zod';
import {
  EVENT_TYPES,
  OUTCOMES,
  PRIORITIES,
  REPORT_CATEGORIES,
  REPORT_KINDS,
  STATUSES_OF,
} from '../../rules/review.js';
import { KINDS } from './reportKinds.js';

export const caseView = z.object({
  kind: z.enum(REPORT_KINDS),
  id: z.string(),
  refCode: z.string(),
  version: z.int().describe('Goes up with every event in the history.'),
  status: z.enum(STATUSES_OF.complaint),
  priority: z.enum(PRIORITIES),
  priorityReason: z.string(),
  outcome: z.enum(OUTCOMES).nullable(),
  assignee: z.string().nullable(),
  caseNumber: z.string().nullable(),
  duplicateOf: z.string().nullable(),
  hold: z.boolean(),
  unread: z.boolean().describe('Its filer has added to it since the last act.'),
  category: z.enum(REPORT_CATEGORIES),
  businessId: z.string().nullable(),
  county: z.string().nullable(),
  receivedAt: z.string(),
  closedAt: z.string().nullable(),
  anonymous: z.boolean(),
  trial: z.boolean(),
});

const listed = caseView.extend({
  placeName: z.string(),
  placeAddress: z.string(),
  occurredAt: z.string(),
  timeZone: z.string(),
  excerpt: z.string().describe('The start of the description.'),
});

const { breach } = KINDS;
const breachForm = breach.schema.omit(
  Object.fromEntries(breach.reporterFields.map((name) => [name, true])),
);

/** A row of any list, with `more` fields. It has nothing of the reporter. */
export const rowWith = (more) =>
  z.discriminatedUnion('kind', [
    listed.extend({
      ...more,
      kind: z.literal('complaint'),
      createdAt: z.string(),
    }),
    breachForm.extend({ ...listed.shape, ...more, kind: z.literal('breach') }),
  ]);

export const reportRow = rowWith({});

const written = {
  text: z.string().nullish(),
  photoIds: z.array(z.string()).optional(),
  policeCaseNo: z.string().nullish(),
};
const addition = z.object({
  id: z.string(),
  at: z.string(),
  ...written,
  filerName: z.string().optional(),
  filerRole: z.string().optional(),
  filerEmail: z.string().optional(),
});

export function wholeReport(kind) {
  const { additions, reporterFields, schema } = KINDS[kind];
  const reporter = reporterFields.map((name) => [
    name,
    schema.shape[name].optional(),
  ]);
  return z.object({
    ...schema.shape,
    ...listed.shape,
    ...Object.fromEntries(reporter),
    [additions.field]: z.array(addition),
  });
}

const move = (value) => z.object({ from: value, to: value }).optional();
const textMove = move(z.string().nullable());

export const historyEvent = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  actor: z.string().describe('An e-mail address, token:NAME or reporter.'),
  at: z.string(),
  data: z.object({
    ...written,
    reason: z.string().optional(),
    status: textMove,
    outcome: textMove,
    priority: textMove,
    assignee: textMove,
    caseNumber: textMove,
    businessId: textMove,
    duplicateOf: textMove,
    hold: move(z.boolean()),
  }),
});

export const itemsReply = (item) => z.object({ items: z.array(item) });
