import { importAliases } from '../directory/aliases/importAliases.js';
import { withProgress } from './progress.js';
import { withDatabase } from './withDatabase.js';

export const aliases = withDatabase(async ({ db }, file) => {
  const { report } = await withProgress((onProgress) =>
    importAliases(db, file, { onProgress }),
  );
  console.log(report);
});
