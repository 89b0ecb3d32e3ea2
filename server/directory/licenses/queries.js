import { permitKey } from '../../../rules/permitNumbers.js';
import { hasEnded } from '../../platform/clock.js';
import { inBatches } from '../files/batches.js';
import { BUSINESSES, readEdition, VIOLATIONS } from '../editions/editions.js';
import {
  currentEdition,
  currentIds,
  selectCurrent,
} from '../editions/queries.js';
import { takesReports } from './permitHistory.js';
import { everyPermit, fromRow, publicPart } from './records.js';

/** `asOf` is the file's own date. `violationsAsOf` changes without a new `version`. */
export async function currentDataset(db) {
  const { id, sample, ...dataset } = await selectCurrent(db, BUSINESSES)
    .select([
      'id',
      'asOf',
      'touchedAt as importedAt',
      'sample',
      'businesses',
      'permits',
      'exactPins',
      'activeInTexas',
      'activeOnStreet',
    ])
    .select(
      selectCurrent(db, VIOLATIONS).select('touchedAt').as('violationsAsOf'),
    )
    .executeTakeFirstOrThrow();
  if (!dataset.asOf) return undefined;
  return { version: id, sample: sample === 1, ...dataset };
}

/** Yields arrays of the businesses in search, all from one edition. */
export async function* listedBusinesses(db) {
  const { id } = await currentEdition(db, BUSINESSES);
  for await (const rows of readEdition(db, BUSINESSES, id, [
    'listed',
    'publicRecord',
  ])) {
    yield rows
      .filter((row) => row.listed)
      .map((row) => JSON.parse(row.publicRecord));
  }
}

const RECORD = ['listed', 'publicRecord', 'privateRecord'];

/** Yields arrays of an edition's businesses, with their private parts. */
export async function* storedBusinesses(db, edition) {
  for await (const rows of readEdition(db, BUSINESSES, edition, RECORD)) {
    yield rows.map(fromRow);
  }
}

const currentRows = (db, table) =>
  db
    .selectFrom(table)
    .where(`${table}.edition`, '=', currentIds(db, BUSINESSES));

const currentKeys = (db) => currentRows(db, 'permitKeys');

const asFound = (stored) => ({ ...publicPart(stored), listed: stored.listed });

/** The id of one that has joined another finds that one. */
export async function findStoredBusiness(db, id) {
  // PostgreSQL refuses to compare text that holds a zero byte.
  if (id.includes('\0')) return undefined;
  const row = await currentRows(db, 'businesses')
    .select(RECORD)
    .where('id', '=', id)
    .executeTakeFirst();
  const stored = row && fromRow(row);
  if (!stored?.movedPermit) return stored;
  return fromRow(
    await selectPermits(db)
      .where('key', '=', permitKey(stored.movedPermit))
      .executeTakeFirstOrThrow(),
  );
}

/** Also finds a business that has left the file, with `listed: false`. Use the `id` that it gives. */
export async function findBusiness(db, id) {
  const stored = await findStoredBusiness(db, id);
  return stored && asFound(stored);
}

function toPermit(row) {
  const stored = fromRow(row);
  const permit = everyPermit(stored).find(
    ({ number }) => number === row.number,
  );
  return {
    number: permit.number,
    legacyNumber: permit.legacyNumber,
    class: permit.class,
    status: permit.status,
    expiresAt: permit.expiresAt,
    takesReports: takesReports(stored, permit),
    holderId: stored.permitHolderId,
    mailingAddress:
      stored.mailingAddresses[stored.permits.indexOf(permit)] ?? null,
    business: asFound(stored),
  };
}

const selectPermits = (db) =>
  currentKeys(db)
    .innerJoin('businesses', (join) =>
      join
        .onRef('businesses.edition', '=', 'permitKeys.edition')
        .onRef('businesses.id', '=', 'permitKeys.businessId'),
    )
    .select(['number', ...RECORD]);

const permitsByKeys = async (db, keys) =>
  (await selectPermits(db).where('key', 'in', keys).execute()).map(toPermit);

/** id -> business, for the few that have a permit which has changed hands. */
export async function soldBusinesses(db) {
  const rows = await currentRows(db, 'businesses')
    .select(RECORD)
    .where('privateRecord', 'like', '%"formerOwners":%')
    .execute();
  return new Map(rows.map(fromRow).map((one) => [one.id, one]));
}

/** permit number -> what `findPermit` gives for it */
export async function findPermits(db, numbers) {
  const found = new Map();
  for (const keys of inBatches([...numbers].map(permitKey))) {
    for (const one of await permitsByKeys(db, keys)) found.set(one.number, one);
  }
  return found;
}

/** By its number, its legacy number, or its class and number together. */
export async function findPermit(db, typedNumber) {
  const key = permitKey(typedNumber);
  const [exact] = await permitsByKeys(db, [key]);
  const [, permitClass, number] = /^([A-Z]+)(\d+)$/.exec(key) ?? [];
  if (exact || !number) return exact;
  const [permit] = await permitsByKeys(db, [number]);
  return permit?.class === permitClass ? permit : undefined;
}

/** key (see `permitKey`) -> `{number, holderId, businessId}`. */
export async function permitsOfKeys(db, keys) {
  const found = new Map();
  for (const batch of inBatches(keys)) {
    const rows = await currentKeys(db)
      .select(['key', 'number', 'holderId', 'businessId'])
      .where('key', 'in', batch)
      .execute();
    for (const row of rows) found.set(row.key, row);
  }
  return found;
}

/** `[{number, holderId}]` of every permit under these holder ids. */
export async function permitsOfHolders(db, holderIds) {
  const pages = [];
  for (const batch of inBatches(holderIds)) {
    pages.push(
      await currentKeys(db)
        .select(['number', 'holderId'])
        .distinct()
        .where('holderId', 'in', batch)
        .execute(),
    );
  }
  return pages.flat();
}

export const isKnownHolder = async (db, holderId) =>
  Boolean(
    await currentKeys(db)
      .select('key')
      .where('holderId', '=', holderId)
      .limit(1)
      .executeTakeFirst(),
  );

// One row says which node is refreshing, and how the last refresh failed.

// A node renews its claim while it works, so that of a dead node runs out soon.
const CLAIM_MS = 15_000;

/** Takes or renews the claim. False while another node holds it. */
export async function claimRefresh(db, node, now) {
  const { numUpdatedRows } = await db
    .updateTable('licenseRefresh')
    .set({
      claimedBy: node,
      claimedUntil: new Date(now + CLAIM_MS).toISOString(),
    })
    .where((eb) =>
      eb.or([
        eb('claimedBy', '=', node),
        hasEnded('claimedUntil', CLAIM_MS, now)(eb),
      ]),
    )
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export const releaseRefresh = (db, node, failure = {}) =>
  db
    .updateTable('licenseRefresh')
    .set({ claimedBy: null, claimedUntil: '', ...failure })
    .where('claimedBy', '=', node)
    .execute();

/** `{failedAt, failure}`, both null if no refresh has ever failed. */
export const lastRefreshFailure = (db) =>
  db
    .selectFrom('licenseRefresh')
    .select(['failedAt', 'failure'])
    .executeTakeFirstOrThrow();
