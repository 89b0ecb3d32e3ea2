import { permitKey } from '../../rules/permitNumbers.js';
import { inBatches } from '../imports/batches.js';
import { publishedUploads } from '../imports/Upload.js';
import { everyPermit, fromRow, publicPart } from './records.js';

const PAGE_ROWS = 1000;

/** Newer imports replaced the edition that was being read or built on. */
export class EditionReplaced extends Error {}

const current = (db) =>
  db.selectFrom('editions').where('state', '=', 'current');

export const currentEdition = (db) =>
  current(db).selectAll().executeTakeFirstOrThrow();

/** `violationsAsOf` changes without a new `version`. */
export async function currentDataset(db) {
  const { id, sample, ...dataset } = await current(db)
    .select(['id', 'asOf', 'sample', 'businesses', 'permits'])
    .select(
      publishedUploads(db, 'violations')
        .clearSelect()
        .select((eb) => eb.fn.max('touchedAt').as('latest'))
        .as('violationsAsOf'),
    )
    .executeTakeFirstOrThrow();
  if (!dataset.asOf) return undefined;
  return { version: id, sample: sample === 1, ...dataset };
}

async function* pagesOf(db, edition, columns) {
  let rows = [{ id: '' }];
  while (rows.length > 0) {
    rows = await db
      .selectFrom('businesses')
      .select(['id', 'listed', ...columns])
      .where('edition', '=', edition)
      .where('id', '>', rows.at(-1).id)
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    if (rows.length > 0) yield rows;
  }
  const { state } = await db
    .selectFrom('editions')
    .select('state')
    .where('id', '=', edition)
    .executeTakeFirstOrThrow();
  if (state !== 'current' && state !== 'previous') {
    throw new EditionReplaced('Two imports finished during one reading.');
  }
}

/** Yields arrays of the businesses in search, all from one edition. */
export async function* listedBusinesses(db) {
  const { id } = await currentEdition(db);
  for await (const rows of pagesOf(db, id, ['publicRecord'])) {
    yield rows
      .filter((row) => row.listed)
      .map((row) => JSON.parse(row.publicRecord));
  }
}

/** Yields arrays of an edition's businesses, with their private parts. */
export async function* storedBusinesses(db, edition) {
  const columns = ['publicRecord', 'privateRecord'];
  for await (const rows of pagesOf(db, edition, columns))
    yield rows.map(fromRow);
}

const currentBusinesses = (db) =>
  db
    .selectFrom('businesses')
    .select(['listed', 'publicRecord', 'privateRecord'])
    .where('businesses.edition', '=', current(db).select('id'));

const asFound = (stored) => ({ ...publicPart(stored), listed: stored.listed });

export async function findStoredBusiness(db, id) {
  // PostgreSQL refuses to compare text that holds a zero byte.
  if (id.includes('\0')) return undefined;
  const row = await currentBusinesses(db)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && fromRow(row);
}

/** Also finds a business that has left the file, with `listed: false`. */
export async function findBusiness(db, id) {
  const stored = await findStoredBusiness(db, id);
  return stored && asFound(stored);
}

async function permitByKey(db, key) {
  const row = await currentBusinesses(db)
    .innerJoin('permitKeys', (join) =>
      join
        .onRef('permitKeys.edition', '=', 'businesses.edition')
        .onRef('permitKeys.businessId', '=', 'businesses.id'),
    )
    .select('number')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row) return undefined;
  const stored = fromRow(row);
  const permit = everyPermit(stored).find(
    ({ number }) => number === row.number,
  );
  return {
    number: permit.number,
    legacyNumber: permit.legacyNumber,
    class: permit.class,
    status: permit.status,
    holderId: stored.permitHolderId,
    mailingAddress:
      stored.mailingAddresses[stored.permits.indexOf(permit)] ?? null,
    business: asFound(stored),
  };
}

/** By its number, its legacy number, or its class and number together. */
export async function findPermit(db, typedNumber) {
  const key = permitKey(typedNumber);
  const exact = await permitByKey(db, key);
  const [, permitClass, number] = /^([A-Z]+)(\d+)$/.exec(key) ?? [];
  if (exact || !number) return exact;
  const permit = await permitByKey(db, number);
  return permit?.class === permitClass ? permit : undefined;
}

const currentKeys = (db) =>
  db.selectFrom('permitKeys').where('edition', '=', current(db).select('id'));

/** key (see `permitKey`) -> `{number, holderId}`, for the keys of permits. */
export async function permitsOfKeys(db, keys) {
  const found = new Map();
  for (const batch of inBatches(keys)) {
    const rows = await currentKeys(db)
      .select(['key', 'number', 'holderId'])
      .where('key', 'in', batch)
      .execute();
    for (const row of rows) found.set(row.key, row);
  }
  return found;
}

/** permit number -> holder id */
export async function holdersOfPermits(db, numbers) {
  const found = await permitsOfKeys(db, [...numbers].map(permitKey));
  return new Map([...found.values()].map((one) => [one.number, one.holderId]));
}

export const isKnownHolder = async (db, holderId) =>
  Boolean(
    await currentKeys(db)
      .select('key')
      .where('holderId', '=', holderId)
      .limit(1)
      .executeTakeFirst(),
  );
