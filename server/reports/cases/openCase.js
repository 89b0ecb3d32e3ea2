import { HOUR_MS, texasDay, zoneOfCounty } from '../../../rules/time.js';
import { localTime } from '../../platform/localTime.js';
import { reporterMask } from './masking.js';
import {
  findFiled,
  insertCase,
  lockUndescribedCases,
  updateCase,
} from './queries.js';
import { rank } from './ranking.js';
import { insertWords } from './wordQueries.js';

/** A time of the reporter's own doing. An anonymous one's is kept to the hour. */
export const reporterTime = ({ anonymous }, moment = Date.now()) =>
  new Date(anonymous ? moment - (moment % HOUR_MS) : moment).toISOString();

const NIGHT_ENDS_MS = 6 * HOUR_MS;

/** The day on which an incident's night began. It ends at six by the county's clock. */
export function nightOf(occurredAt, county) {
  const clock = localTime(occurredAt, zoneOfCounty(county)).replace(' ', 'T');
  const evening = Date.parse(`${clock}Z`) - NIGHT_ENDS_MS;
  return new Date(evening).toISOString().slice(0, 10);
}

const SEARCHED = [
  ...['description', 'placeName', 'placeAddress', 'tradeName', 'address'],
  ...['permitNumber', 'locationOnPremises', 'policeCaseNo'],
];

/**
 * What word search knows of a report's row. It is masked, or a search for a name
 * would tell, unrecorded, which reports that person has filed.
 */
export function searchedText(kind, row, mask = reporterMask(kind, row)) {
  const typed = kind.typedFields(row);
  return SEARCHED.map((name) =>
    typed.includes(name) ? mask(row[name]) : row[name],
  ).join('\n');
}

async function describe(db, kind, row) {
  const facts = await kind.caseFacts(db, row);
  return {
    columns: {
      ...facts,
      ...rank({ ...row, text: row.description }),
      county: facts.county || null,
      night: nightOf(row.occurredAt, facts.county),
      occurredAt: row.occurredAt,
      receivedDay: texasDay(Date.parse(facts.receivedAt)),
    },
    text: searchedText(kind, row),
  };
}

/** Opens the case of a report whose `row` was just stored. `kind` is one of KINDS. */
export async function openCase(trx, kind, row) {
  const { id, refCode, trial } = row;
  const { columns, text } = await describe(trx, kind, row);
  const key = await insertCase(trx, {
    ...columns,
    id,
    kind: kind.name,
    refCode,
    status: 'submitted',
    toAnnounce: 1,
    trial,
  });
  await insertWords(trx, [{ key, text }]);
}

/** Ranks and indexes the reports that were filed before there were cases. */
export async function describeOlderReports(db, kinds) {
  const count = await db.transaction().execute(async (trx) => {
    const records = await lockUndescribedCases(trx, 200);
    for (const record of records) {
      const { id, key, status } = record;
      const kind = kinds[record.kind];
      const row = await findFiled(trx, kind, id);
      const { columns, text } = await describe(trx, kind, row);
      const toAnnounce = Number(status === 'submitted');
      await updateCase(trx, record, { ...columns, toAnnounce });
      await insertWords(trx, [{ key, text }]);
    }
    return records.length;
  });
  if (count > 0) await describeOlderReports(db, kinds);
}
