import { sql } from 'kysely';

export async function up(db) {
  const outbox = db.schema.alterTable('outbox');
  await outbox
    .addColumn('delivered', 'integer', (column) =>
      column.notNull().defaultTo(0),
    )
    .execute();
  await outbox.addColumn('reportId', 'text').execute();

  await sql`update outbox set delivered = 1 where state = 'sent'`.execute(db);
  await sql`
    update outbox set report_id = report.id from breach_reports as report
    where report.confirmation_id = outbox.id`.execute(db);
  await db.schema
    .createIndex('outbox_by_report')
    .on('outbox')
    .column('reportId')
    .execute();
}
