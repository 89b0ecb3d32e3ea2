// Links no longer rest on each other, a domain links once, and a breach report
// may have no account. No link changes its state.
import { sql } from 'kysely';

const required = (column) => column.notNull();
const zero = (column) => column.notNull().defaultTo(0);
const mailboxOf = (email) => email.replace(/\+[^@]*@/, '@');

async function changeTables(db) {
  for (const [table, ...column] of [
    ['permitLinks', 'provedOwner', 'text'],
    ['permitLinks', 'unlinkedAt', 'text'],
    ['permitLinks', 'dismissed', 'integer', zero],
    ['holderDomains', 'used', 'integer', zero],
    ['breachReports', 'provedOwner', 'text'],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
  await db.schema
    .alterTable('permitLinks')
    .dropColumn('provedByLinkId')
    .execute();
  await db.schema
    .createIndex('permitLinksByProvedFor')
    .on('permitLinks')
    .column('provedFor')
    .execute();
  await db.schema
    .createTable('employeeMailboxes')
    .addColumn('holderId', 'text', required)
    .addColumn('mailbox', 'text', required)
    .addPrimaryKeyConstraint('employedOnce', ['holderId', 'mailbox'])
    .execute();
  for (const name of ['userId', 'confirmationId', 'filerEmail', 'filerRole']) {
    await db.schema
      .alterTable('breachReports')
      .alterColumn(name, (column) => column.dropNotNull())
      .execute();
  }
}

const currentPermits = (db) =>
  db
    .selectFrom('permitKeys')
    .innerJoin('editions', 'editions.id', 'permitKeys.edition')
    .where('editions.state', '=', 'current');

async function ownerWhere(db, column, value) {
  const row = await currentPermits(db)
    .innerJoin('businesses', (join) =>
      join
        .onRef('businesses.edition', '=', 'permitKeys.edition')
        .onRef('businesses.id', '=', 'permitKeys.businessId'),
    )
    .select('publicRecord')
    .where(column, '=', value)
    .limit(1)
    .executeTakeFirst();
  return row && (JSON.parse(row.publicRecord).ownerName ?? null);
}

/** The owner's name was not kept: it is taken to be today's under the proved id. */
async function nameOwners(db) {
  const holders = await db
    .selectFrom('permitLinks')
    .select(['holderId', 'provedFor'])
    .distinct()
    .execute();
  for (const holder of holders) {
    const provedOwner =
      (await ownerWhere(db, 'holderId', holder.provedFor)) ??
      (await ownerWhere(db, 'holderId', holder.holderId));
    await db
      .updateTable('permitLinks')
      .set({ provedOwner: provedOwner ?? null })
      .where((where) => where.and(holder))
      .execute();
  }
}

/** A holder's further permits take the proof and the date of the first. */
async function shareProofs(db) {
  const ofFirst = (column) => sql`(
    select ${sql.ref(`head.${column}`)} from permit_links as head
    where head.user_id = permit_links.user_id
      and head.proved_for = permit_links.proved_for
      and head.role = 'holder' and head.state = 'linked'
    order by head.linked_at, head.proof = 'other_permit', head.seq limit 1)`;
  await db
    .updateTable('permitLinks')
    .set({
      linkedAt: ofFirst('linked_at'),
      proof: sql`case when proof = 'other_permit' then ${ofFirst('proof')} else proof end`,
    })
    .where((where) => where.and({ role: 'holder', state: 'linked' }))
    .execute();
}

async function dateRevocations(db) {
  await db
    .updateTable('permitLinks')
    .set({
      unlinkedAt: sql`(select max(at) from audit_record
        where subject_id = permit_links.id and action = 'link_revoked')`,
    })
    .where('state', '=', 'revoked')
    .where('linkedAt', 'is not', null)
    .execute();
}

/** The first release wrote a detail as prose. */
function readDetail(json) {
  const detail = JSON.parse(json);
  if (typeof detail !== 'string') return detail ?? {};
  const [, email, permitNumber, proof] =
    /^(.+), permit ([^,]+)(?:, proof: (\w+))?$/.exec(detail) ?? [];
  return { email, permitNumber, proof };
}

/** Links that were withdrawn are gone, so their past is in the audit record alone. */
async function recallPast(db) {
  const entries = await db
    .selectFrom('auditRecord')
    .select(['action', 'detail', 'subjectId'])
    .where('action', 'in', [
      'domain_recorded',
      'employee_linked',
      'holder_linked',
    ])
    .orderBy('seq')
    .execute();
  const permits = await currentPermits(db)
    .select(['number', 'holderId'])
    .execute();
  const holderOf = new Map(permits.map((one) => [one.number, one.holderId]));
  const used = new Set();
  for (const { action, detail, subjectId } of entries) {
    const { email, permitNumber, proof } = readDetail(detail);
    const holderId = holderOf.get(permitNumber);
    if (action === 'domain_recorded') used.delete(subjectId);
    if (proof === 'domain') used.add(holderId);
    if (action === 'employee_linked' && holderId) {
      await db
        .insertInto('employeeMailboxes')
        .values({ holderId, mailbox: mailboxOf(email) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
  for (const holderId of [...used].filter(Boolean)) {
    await db
      .updateTable('holderDomains')
      .set({ used: 1 })
      .where('holderId', '=', holderId)
      .execute();
  }
}

export async function up(db) {
  await changeTables(db);
  await nameOwners(db);
  await shareProofs(db);
  await dateRevocations(db);
  await recallPast(db);
}
