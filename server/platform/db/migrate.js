import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';

export async function migrate(db) {
  const { error } = await new Migrator({
    db,
    provider: new FileMigrationProvider({
      fs,
      migrationFolder: path.join(import.meta.dirname, 'migrations'),
      path,
    }),
  }).migrateToLatest();
  if (error) throw error;
}
