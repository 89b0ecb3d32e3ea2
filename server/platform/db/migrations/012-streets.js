// The Census Bureau's streets get tables, and address points give up that name.
import { bytesType } from '../dialect.js';

const required = (column) => column.notNull();

const createTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('edition', 'integer', required)
    .addColumn('file', 'text', required);

const indexByFile = (db, table, column) =>
  db.schema
    .createIndex(`${table}ByFile`)
    .on(table)
    .columns(['edition', 'file', column])
    .execute();

export async function up(db) {
  await db.schema.alterTable('streets').renameTo('addressPoints').execute();
  await db
    .updateTable('editions')
    .set({ kind: 'addresses' })
    .where('kind', '=', 'streets')
    .execute();
  for (const column of ['activeInTexas', 'activeOnStreet']) {
    await db.schema
      .alterTable('editions')
      .addColumn(column, 'integer')
      .execute();
  }

  await createTable(db, 'streetFiles')
    .addPrimaryKeyConstraint('streetFilesKey', ['edition', 'file'])
    .execute();
  await createTable(db, 'addressRanges')
    .addColumn('zip', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('direction', 'text', required)
    .addColumn('suffix', 'text', required)
    .addColumn('ranges', bytesType(db), required)
    .addPrimaryKeyConstraint('addressRangesKey', [
      'edition',
      'zip',
      'name',
      'direction',
      'suffix',
      'file',
    ])
    .execute();
  await indexByFile(db, 'addressRanges', 'zip');
  await createTable(db, 'streetTiles')
    .addColumn('tile', 'text', required)
    .addColumn('streets', 'text', required)
    .addPrimaryKeyConstraint('streetTilesKey', ['edition', 'tile', 'file'])
    .execute();
  await indexByFile(db, 'streetTiles', 'tile');
}
