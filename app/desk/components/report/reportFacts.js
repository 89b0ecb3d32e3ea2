import { answerOf, SECTIONS } from '../../../../rules/breachRecord.js';
import { fullAddress } from '../../../../rules/businesses.js';
import { displayName } from '../../../../rules/licensedNames.js';
import { translator } from '../../../../rules/messages/translator.js';
import { formatMoment, joined } from '../../../src/shared.js';

// Each gives `[label, value]` pairs, for the screen and for paper.

export const known = (facts) => facts.filter(([, value]) => value);

const t = translator();
const breachFacts = (record, names) =>
  known(
    names.map((name) => [t(`breach.facts.${name}`), answerOf(record, name, t)]),
  );

export function receivedAt({ anonymous, receivedAt: at, timeZone }) {
  const moment = formatMoment(at, timeZone);
  return anonymous ? `${moment}, to the hour` : moment;
}

export const incidentFacts = (record) =>
  record.kind === 'breach'
    ? breachFacts(record, [...SECTIONS.incident, ...SECTIONS.receipt])
    : [
        ['Happened', formatMoment(record.occurredAt, record.timeZone)],
        ['Received', receivedAt(record)],
      ];

/** The place as it was filed, and the business that it is attached to today. */
export function placeFacts({ business, record }) {
  const { county, lat, locationPrecision, lon, placeName } = record;
  const isRenamed = business && business.tradeName !== displayName(placeName);
  const permits = business?.permits.map(
    ({ number, status }) => `${number} (${status})`,
  );
  return known([
    ['Name', placeName],
    [
      'Address',
      joined([record.placeAddress, county && `${county} County`], ' · '),
    ],
    ['Position sent', locationPrecision === 'device' && `${lat}, ${lon}`],
    [
      'Attached to',
      isRenamed && joined([business.tradeName, fullAddress(business)]),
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
    : known([
        ['Name', record.reporterName],
        ['E-mail', record.reporterEmail],
        ['Phone', record.reporterPhone],
      ]);
