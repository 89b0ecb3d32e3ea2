import { sql } from 'kysely';

const required = (column) => column.notNull();
const reports = (db) => db.schema.alterTable('breachReports');

const NEW_COLUMNS = {
  serious: 'integer',
  dueAt: 'text',
  late: 'integer',
  policeAgency: 'text',
  witnesses: 'text',
  permitClass: 'text',
  legacyNumber: 'text',
};

async function markCurrentHolders(db) {
  await reports(db)
    .addColumn('ofCurrentHolder', 'integer', (column) =>
      column.notNull().defaultTo(1),
    )
    .execute();
  await sql`
    update breach_reports set of_current_holder = 0 where seq not in (
      select report.seq from breach_reports as report
        join permit_links as link on link.permit_number = report.permit_number
          and link.holder_id = report.holder_id and link.state = 'linked'
      union
      select report.seq from breach_reports as report
        join permit_keys as permit on permit.number = report.permit_number
          and permit.holder_id = report.holder_id
        join editions on editions.id = permit.edition
          and editions.state = 'current')`.execute(db);
}

// An account's list is counted and ordered from these alone.
const INDEXES = {
  breachReportsByPermit: ['permitNumber', 'ofCurrentHolder', 'seq'],
  breachReportsByFiler: ['userId', 'ofCurrentHolder', 'permitNumber', 'seq'],
};

export async function up(db) {
  for (const name of ['userId', 'permitNumber', 'status_seq']) {
    await db.schema.dropIndex(`breachReports_${name}`).execute();
  }
  await reports(db).dropColumn('status').execute();
  for (const [name, type] of Object.entries(NEW_COLUMNS)) {
    await reports(db).addColumn(name, type).execute();
  }
  await markCurrentHolders(db);
  for (const [name, columns] of Object.entries(INDEXES)) {
    await db.schema
      .createIndex(name)
      .on('breachReports')
      .columns(columns)
      .execute();
  }
  await db.schema
    .createTable('breachCopies')
    .addColumn('reportId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('messageId', 'text', required)
    .addPrimaryKeyConstraint('oneCopyEach', ['reportId', 'userId'])
    .execute();
}
