const NEW_COLUMNS = {
  serious: 'integer',
  dueAt: 'text',
  late: 'integer',
  policeAgency: 'text',
  witnesses: 'text',
};

export async function up(db) {
  for (const [name, type] of Object.entries(NEW_COLUMNS)) {
    await db.schema.alterTable('breachReports').addColumn(name, type).execute();
  }
}
