import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { tablesOf } from './dialect.js';

// PostgreSQL takes at most 65,535 values in a statement.
const MAX_VALUES = 10_000;
const MAX_BYTES = 8e6;

/** The names of these tables, each after those that it refers to. */
function inOrderOfReference(source, names) {
  const referredTo = source
    .prepare('select "table" from pragma_foreign_key_list(?)')
    .pluck();
  const [seen, ordered] = [new Set(), []];
  function visit(name) {
    if (seen.has(name)) return;
    seen.add(name);
    referredTo.all(name).forEach(visit);
    ordered.push(name);
  }
  names.forEach(visit);
  return ordered;
}

function* batchesOf(source, { columns, name }) {
  const names = columns.map((column) => `"${column.name}"`);
  let [batch, bytes] = [[], 0];
  for (const row of source
    .prepare(`select ${names} from "${name}"`)
    .iterate()) {
    batch.push(row);
    for (const value of Object.values(row)) bytes += value?.length ?? 0;
    if (bytes < MAX_BYTES && batch.length * names.length < MAX_VALUES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function copyTable(source, raw, table) {
  for (const rows of batchesOf(source, table)) {
    await raw.insertInto(table.name).values(rows).execute();
  }
  for (const { isAutoIncrementing, name } of table.columns) {
    if (!isAutoIncrementing) continue;
    await sql`
      select setval(pg_get_serial_sequence(${table.name}, ${name}), max(${sql.ref(name)}))
      from ${sql.table(table.name)}`.execute(raw);
  }
}

/**
 * Makes each table of a PostgreSQL database hold what its namesake holds in a
 * SQLite file with the same migrations. Values go as they are stored.
 */
export async function copyToPostgres(file, trx, onTable) {
  const raw = trx.withoutPlugins();
  const tables = await tablesOf(raw);
  const names = tables.map(({ name }) => name);
  const source = new Database(file);
  try {
    // The migrations put first rows in some.
    await sql`truncate ${sql.join(names.map(sql.table))}`.execute(raw);
    for (const name of inOrderOfReference(source, names)) {
      onTable?.(name);
      await copyTable(source, raw, tables[names.indexOf(name)]);
    }
  } finally {
    source.close();
  }
  await sql`analyze`.execute(raw);
}
