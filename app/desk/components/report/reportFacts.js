import { answerOf, SECTIONS } from '../../../../rules/breachRecord.js';
import { translator } from '../../../../rules/messages/translator.js';
import { formatMoment, joined } from '../../../src/shared.js';
import {
  CATEGORIES,
  CHANNELS,
  OUTCOMES,
  placeNameOf,
  PRIORITIES,
  STATUSES,
} from '../../labels.js';

// Each gives `[label, value]` pairs, for the screen and for paper.

export const withValues = (facts) => facts.filter(([, value]) => value);

const t = translator();
const breachFacts = (record, names) =>
  withValues(
    names.map((name) => [t(`breach.facts.${name}`), answerOf(record, name, t)]),
  );

export function receivedAt({ anonymous, receivedAt: at, timeZone }) {
  const moment = formatMoment(at, timeZone);
  return anonymous ? `${moment}, to the hour` : moment;
}

export const caseFacts = (record) =>
  withValues([
    ['Category', CATEGORIES[record.category]],
    ['Status', STATUSES[record.status]],
    ['Outcome', OUTCOMES[record.outcome]],
    ['Closed', record.closedAt && formatMoment(record.closedAt)],
    [
      'Priority',
      record.priority &&
        `${PRIORITIES[record.priority]}. ${record.priorityReason}`,
    ],
    ['Assignee', record.assignee],
    ['Case number', record.caseNumber],
    ['Duplicate of', record.duplicateOfCode],
    ['Hold', record.hold && 'On hold'],
  ]);

export const incidentFacts = (record) =>
  withValues([
    ...(record.kind === 'breach'
      ? breachFacts(record, [...SECTIONS.incident, ...SECTIONS.receipt])
      : [
          ['Happened', formatMoment(record.occurredAt, record.timeZone)],
          ['Received', receivedAt(record)],
        ]),
    ['Came by', CHANNELS[record.channel]],
  ]);

/** Where the report now counts, and what was filed if that is somewhere else. */
export function placeFacts({ business, record }) {
  const { county, lat, locationPrecision, lon, movedTo } = record;
  const name = placeNameOf(record);
  const address = movedTo?.address ?? record.placeAddress;
  const permits = business?.permits.map(
    ({ number, status }) => `${number} (${status})`,
  );
  return withValues([
    ['Name', name],
    ['Name today', business?.tradeName !== name && business?.tradeName],
    ['Address', joined([address, county && `${county} County`], ' · ')],
    ['Reported as', movedTo && joined([record.placeName, record.placeAddress])],
    [
      'Position sent',
      locationPrecision === 'device' && lat && `${lat}, ${lon}`,
    ],
    ['Owner', record.ownerName ?? business?.ownerName],
    ['Permit', record.permitNumber ?? permits?.join(', ')],
  ]);
}

export const reporterFacts = (record) =>
  record.kind === 'breach'
    ? [
        ...breachFacts(record, [...SECTIONS.filer, 'witnesses']),
        ...record.addenda.map(({ filerEmail, filerName, filerRole }, i) => [
          `Addendum ${i + 1} by`,
          joined([filerName, filerRole, filerEmail]),
        ]),
      ]
    : withValues([
        ['Name', record.reporterName],
        ['E-mail', record.reporterEmail],
        ['Phone', record.reporterPhone],
      ]);
