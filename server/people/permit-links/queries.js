import { randomUUID } from 'node:crypto';
import { inBatches } from '../../directory/files/batches.js';
import { auditAll } from '../../platform/audit.js';
import { mailboxOf } from '../../platform/emailAddresses.js';
import { pageOf } from '../../platform/paging.js';

export const LINKED_HOLDER = { role: 'holder', state: 'linked' };
export const LINKED_EMPLOYEE = { role: 'employee', state: 'linked' };
export const LIVE = { state: ['pending', 'linked'] };

// `which` picks rows by their columns' values; a list stands for any in it.
const picking = (which) => (where) =>
  where.and(
    Object.entries(which)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => {
        const column = name === 'id' ? 'permitLinks.id' : name;
        if (!Array.isArray(value)) return where(column, '=', value);
        return value.length > 0 ? where(column, 'in', value) : where.or([]);
      }),
  );

const selectRows = (db, table, which) =>
  db.selectFrom(table).selectAll().where(picking(which)).execute();

const deleteRows = (db, table, which) =>
  db.deleteFrom(table).where(picking(which)).execute();

/** A row that is there already stays as it is. */
async function addRows(db, table, rows) {
  for (const batch of inBatches(rows)) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

// Links

const matching = (db, which) =>
  db
    .selectFrom('permitLinks')
    .innerJoin('accounts', 'accounts.id', 'permitLinks.userId')
    .where(picking(which));

const oldestFirst = (query) =>
  query
    .selectAll('permitLinks')
    .select(['email', 'displayName', 'language'])
    .orderBy('seq');

/** Links with their accounts' `email`, `displayName` and `language`. */
export const findLinks = (db, which) =>
  oldestFirst(matching(db, which)).execute();

export const findLink = (db, which) =>
  oldestFirst(matching(db, which)).limit(1).executeTakeFirst();

/** All of one account's links. Its details are decrypted once, not for each. */
export async function findOwnLinks(db, userId) {
  const { displayName, email, language } =
    (await findLink(db, { userId })) ?? {};
  const rows = await selectRows(db, 'permitLinks', { userId });
  return rows
    .map((row) => ({ ...row, displayName, email, language }))
    .sort((a, b) => a.seq - b.seq);
}

const underHolders = (db, ids, which) =>
  matching(db, which).where((where) =>
    where.or([
      picking({ holderId: ids })(where),
      picking({ provedFor: ids })(where),
    ]),
  );

/** Those among `which` that are under one of these holder ids, or were proved so. */
export const findLinksUnder = (db, ids, which) =>
  oldestFirst(underHolders(db, ids, which)).execute();

/** The same, of all other accounts, and only links that are pending or linked. */
export const findOthersLinks = (db, ids, { userId }) =>
  oldestFirst(
    underHolders(db, ids, LIVE).where('userId', '!=', userId),
  ).execute();

export const linkedHolders = (db, permitNumber) =>
  findLinks(db, { ...LINKED_HOLDER, permitNumber });

export const listLinks = (db, which, page) =>
  pageOf(db, matching(db, which), {}, page, oldestFirst);

export const holdersOfLiveLinks = (db) =>
  db
    .selectFrom('permitLinks')
    .select(['id', 'permitNumber', 'holderId', 'provedFor', 'provedOwner'])
    .where(picking(LIVE))
    .execute();

export async function linkedPermits(db) {
  const rows = await db
    .selectFrom('permitLinks')
    .select('permitNumber')
    .distinct()
    .execute();
  return rows.map(({ permitNumber }) => permitNumber);
}

/** Now, or else just after the holder's newest link: a clock can be put back. */
export async function nextLinkedAt(db, provedFor) {
  const { newest } = await db
    .selectFrom('permitLinks')
    .select(({ fn }) => fn.max('linkedAt').as('newest'))
    .where('provedFor', '=', provedFor)
    .executeTakeFirst();
  const after = newest ? Date.parse(newest) + 1 : 0;
  return new Date(Math.max(Date.now(), after)).toISOString();
}

export const updateLinks = (db, which, columns) =>
  db.updateTable('permitLinks').set(columns).where(picking(which)).execute();

/** Records an act on each link, with its account, its permit and its `field`. */
export async function auditLinks(trx, actor, action, links, field) {
  const entries = links.map(({ email, id, permitNumber, ...link }) => ({
    detail: { email, permitNumber, [field]: link[field] },
    subjectId: id,
  }));
  for (const batch of inBatches(entries)) {
    await auditAll(trx, actor, action, batch);
  }
}

export const deleteLinks = (db, which) => deleteRows(db, 'permitLinks', which);

/**
 * Gives the account a link with these columns to each permit, and resolves to
 * those links. A pending one keeps its id. A revoked one gives way to a new one,
 * which remembers when the account was last unlinked.
 */
export async function saveLinks(trx, { userId }, permits, columns) {
  const permitNumber = permits.map(({ number }) => number);
  const places = { permitNumber, role: columns.role, userId };
  const replaced = await trx
    .deleteFrom('permitLinks')
    .where(picking({ ...places, state: 'revoked' }))
    .returning(['permitNumber', 'unlinkedAt'])
    .execute();
  const rows = permits.map(({ holderId, number }) => ({
    holderId,
    id: randomUUID(),
    permitNumber: number,
    requestedAt: new Date().toISOString(),
    unlinkedAt:
      replaced.find((row) => row.permitNumber === number)?.unlinkedAt ?? null,
    userId,
    ...columns,
  }));
  await updateLinks(trx, places, columns);
  await addRows(trx, 'permitLinks', rows);
  return findLinks(trx, places);
}

// Authorization codes

export const findAuthCodes = (db, permitNumber) =>
  selectRows(db, 'authCodes', { permitNumber });

export const addAuthCodes = (trx, codes) => addRows(trx, 'authCodes', codes);

export const deleteAuthCodes = (trx, permitNumber) =>
  deleteRows(trx, 'authCodes', { permitNumber });

export const noteLongCodeMailed = (trx, permitNumber) =>
  trx
    .updateTable('authCodes')
    .set({ longCodeMailed: 1 })
    .where('permitNumber', '=', permitNumber)
    .execute();

// Domains

export const findDomain = async (db, holderId) =>
  (await selectRows(db, 'holderDomains', { holderId }))[0];

export const listDomains = (db) => selectRows(db, 'holderDomains', {});

export const addDomain = (trx, row) => addRows(trx, 'holderDomains', [row]);

export const updateDomain = (trx, holderId, columns) =>
  trx
    .updateTable('holderDomains')
    .set(columns)
    .where('holderId', '=', holderId)
    .execute();

export const deleteDomain = (trx, holderId) =>
  deleteRows(trx, 'holderDomains', { holderId });

// A holder's past. It goes by mailbox, so that neither a +tag nor a new account
// sheds it.

/** Those who were removed, refused or revoked by name. */
export const DISTRUSTED = 'distrustedMailboxes';
/** Those who are or were employees. */
export const EMPLOYED = 'employeeMailboxes';

export const addMailbox = (trx, table, { email, holderId, provedFor }) =>
  addRows(
    trx,
    table,
    [...new Set([holderId, provedFor])].map((id) => ({
      holderId: id,
      mailbox: mailboxOf(email),
    })),
  );

export const hasMailbox = async (db, table, { email, holderId }) =>
  (await selectRows(db, table, { holderId, mailbox: mailboxOf(email) }))
    .length > 0;

/** The license file has given a holder another id. */
export async function copyMailboxes(trx, { from, to }) {
  for (const table of [DISTRUSTED, EMPLOYED]) {
    const rows = await selectRows(trx, table, { holderId: from });
    const copies = rows.map(({ mailbox }) => ({ holderId: to, mailbox }));
    await addRows(trx, table, copies);
  }
}

export async function forgetEverything(trx) {
  const tables = ['permitLinks', 'authCodes', 'holderDomains'];
  for (const table of [...tables, DISTRUSTED, EMPLOYED]) {
    await deleteRows(trx, table, {});
  }
}
