import * as z from 'zod';
import { CHANNELS } from '../../rules/enteredReports.js';
import { optional, yesOrNo } from '../../rules/fields.js';
import {
  EVENT_TYPES,
  OUTCOMES,
  PATH_OF,
  PRIORITIES,
  REPORT_CATEGORIES,
  REPORT_KINDS,
  STATUSES_OF,
} from '../../rules/review.js';
import { KINDS } from '../reports/kinds.js';

/** The lists under /admin: one of both kinds, and one of each. */
export const LISTS = [
  { name: 'reports', nouns: 'reports of both kinds' },
  ...REPORT_KINDS.map((kind) => ({
    kind,
    name: PATH_OF[kind],
    nouns: `${KINDS[kind].noun}s`,
  })),
];

export const reporterQuery = z.strictObject({
  reporter: optional(yesOrNo).describe(
    'True shows a reviewer the reporter, and is recorded. Otherwise their name, e-mail and phone are left out, and masked in the text.',
  ),
});

export const caseView = z.object({
  kind: z.enum(REPORT_KINDS),
  id: z.string(),
  refCode: z.string(),
  version: z.int().describe('Goes up with every event in the history.'),
  status: z.enum(STATUSES_OF.complaint),
  priority: z.enum(PRIORITIES),
  priorityReason: z.string().describe('The rule that ranked it.'),
  outcome: z.enum(OUTCOMES).nullable(),
  assignee: z.string().nullable(),
  caseNumber: z.string().nullable(),
  duplicateOf: z.string().nullable(),
  hold: z.boolean(),
  unread: z
    .boolean()
    .describe(
      'Its filer has added to it. Cleared by closing, or by an act on this one report that names its current version.',
    ),
  category: z.enum(REPORT_CATEGORIES),
  businessId: z.string().nullable(),
  county: z.string().nullable(),
  receivedAt: z.string().describe('Only to the hour, if it is anonymous.'),
  channel: z
    .enum(CHANNELS)
    .nullable()
    .describe('How it came, if a reviewer entered it.'),
  closedAt: z.string().nullable(),
  anonymous: z.boolean(),
  trial: z.boolean(),
});

const listed = caseView.extend({
  placeName: z.string().describe('As it was filed.'),
  placeAddress: z.string(),
  movedTo: z
    .object({ name: z.string(), address: z.string() })
    .nullable()
    .describe('The business that a reviewer attached it to instead.'),
  occurredAt: z.string(),
  timeZone: z.string(),
  night: z
    .string()
    .describe(
      'The day on which its night began. A night ends at 6 a.m. there.',
    ),
  unreportedFight: z
    .boolean()
    .describe(
      'A citizen’s report of a fight, for whose night the holder has filed nothing, though the five days are over.',
    ),
  duplicateOfCode: z.string().nullable(),
  excerpt: z.string().describe('The start of the description.'),
});

const { breach } = KINDS;
const breachForm = breach.schema.omit(
  Object.fromEntries(breach.reporterFields.map((name) => [name, true])),
);

const groupSize = z
  .int()
  .optional()
  .describe('The row stands for so many reports, of which this is the first.');

/** A row of any list, with `more` fields. It has nothing of the reporter. */
export const rowWith = (more) =>
  z.discriminatedUnion('kind', [
    listed.extend({
      ...more,
      groupSize,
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

const text = z.string().nullable();
const change = (value, more) =>
  z.object({ from: value, to: value, ...more }).optional();
const textChange = change(text);

export const historyEvent = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  actor: z.string().describe('An e-mail address, token:NAME or reporter.'),
  at: z.string(),
  version: z.int().describe('The report’s version after this event.'),
  data: z.object({
    ...written,
    reason: z.string().optional(),
    channel: z.string().optional(),
    status: textChange,
    outcome: textChange,
    priority: textChange,
    assignee: textChange,
    caseNumber: textChange,
    businessId: change(text, { fromName: text, toName: text }),
    duplicateOf: change(text, { fromCode: text, toCode: text }),
    hold: change(z.boolean()),
  }),
});

export const itemsReply = (item) => z.object({ items: z.array(item) });
