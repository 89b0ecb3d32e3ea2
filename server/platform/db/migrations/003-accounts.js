import { isPostgres } from '../dialect.js';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const unique = (column) => column.notNull().unique();
const zero = (column) => column.notNull().defaultTo(0);
const account = (column) => column.notNull().references('accounts.id');

const index = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();

/** Numbers rows in the order of their arrival, which a clock cannot. */
const numberedTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('seq', isPostgres(db) ? 'bigserial' : 'integer', key);

async function createAccounts(db) {
  await db.schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('displayName', 'text', required)
    .addColumn('reviewer', 'integer', zero)
    .addColumn('demo', 'integer', zero)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', account)
    .addColumn('lastUsedDay', 'text', required)
    .execute();
  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', key)
    .addColumn('emailHash', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('longCodeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index(db, 'signInCodes', 'emailHash');
}

async function createLinks(db) {
  await numberedTable(db, 'permitLinks')
    .addColumn('id', 'text', unique)
    .addColumn('userId', 'text', account)
    .addColumn('permitNumber', 'text', required)
    .addColumn('holderId', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('proof', 'text')
    .addColumn('provedByLinkId', 'text')
    .addColumn('letterCodeHash', 'text')
    .addColumn('letterIssuedAt', 'text')
    .addColumn('letterTriesLeft', 'integer', zero)
    .addColumn('requestedAt', 'text', required)
    .addColumn('linkedAt', 'text')
    .addUniqueConstraint('oneLinkPerRole', ['userId', 'permitNumber', 'role'])
    .execute();
  await index(db, 'permitLinks', 'permitNumber');
  await index(db, 'permitLinks', 'holderId');
  await db.schema
    .createTable('authCodes')
    .addColumn('permitNumber', 'text', key)
    .addColumn('code', 'text', required)
    .addColumn('longCodeMailed', 'integer', zero)
    .execute();
  await db.schema
    .createTable('holderDomains')
    .addColumn('holderId', 'text', key)
    .addColumn('domain', 'text', required)
    .addColumn('demo', 'integer', zero)
    .execute();
  await db.schema
    .createTable('distrustedMailboxes')
    .addColumn('holderId', 'text', required)
    .addColumn('mailbox', 'text', required)
    .addPrimaryKeyConstraint('oncePerHolder', ['holderId', 'mailbox'])
    .execute();
}

async function createMail(db) {
  await db.schema
    .createTable('outbox')
    .addColumn('id', 'text', key)
    .addColumn('sendingId', 'text', required)
    .addColumn('recipient', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('html', 'text', required)
    .addColumn('keep', 'integer', zero)
    .addColumn('state', 'text', required)
    .addColumn('failures', 'integer', zero)
    .addColumn('dueAt', 'text', required)
    .addColumn('heldUntil', 'text', required)
    .execute();
  await index(db, 'outbox', 'state', 'dueAt');
  await db.schema
    .createTable('lastMailFailure')
    .addColumn('id', 'integer', key)
    .addColumn('reason', 'text', required)
    .execute();
}

async function createBreachReports(db) {
  await numberedTable(db, 'breachReports')
    .addColumn('id', 'text', unique)
    .addColumn('refCode', 'text', unique)
    .addColumn('fingerprint', 'text', required)
    .addColumn('userId', 'text', account)
    .addColumn('permitNumber', 'text', required)
    .addColumn('holderId', 'text')
    .addColumn('occurredAt', 'text', required)
    .addColumn('locationOnPremises', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('policeCalled', 'integer', required)
    .addColumn('policeCaseNo', 'text')
    .addColumn('injuries', 'integer', required)
    .addColumn('personsInvolved', 'integer', required)
    .addColumn('contact', 'text')
    .addColumn('tradeName', 'text', required)
    .addColumn('ownerName', 'text')
    .addColumn('address', 'text', required)
    .addColumn('county', 'text')
    .addColumn('timeZone', 'text', required)
    .addColumn('filerName', 'text', required)
    .addColumn('filerRole', 'text', required)
    .addColumn('filerEmail', 'text', required)
    .addColumn('trial', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('submittedAt', 'text', required)
    .addColumn('confirmationId', 'text', (column) =>
      column.notNull().references('outbox.id'),
    )
    .execute();
  await index(db, 'breachReports', 'userId');
  await index(db, 'breachReports', 'permitNumber');
  await index(db, 'breachReports', 'status', 'seq');
}

async function createAuditRecord(db) {
  await numberedTable(db, 'auditRecord')
    .addColumn('at', 'text', required)
    .addColumn('actor', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('detail', 'text')
    .execute();
  await index(db, 'auditRecord', 'subjectId');
}

export async function up(db) {
  await createAccounts(db);
  await createLinks(db);
  await createMail(db);
  await createBreachReports(db);
  await createAuditRecord(db);
}
