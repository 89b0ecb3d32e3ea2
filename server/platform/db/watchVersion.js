import { isNewerDatabase, NEWER_DATABASE } from './migrate.js';

/**
 * For a node that runs on while a newer release upgrades the database. It serves
 * nothing and runs no job once `check()` has set `isNewer`.
 */
export function watchVersion(db, log) {
  const version = {
    isNewer: false,
    async check() {
      const isNewer = await isNewerDatabase(db).catch(() => version.isNewer);
      if (isNewer && !version.isNewer) log.error(NEWER_DATABASE);
      version.isNewer = isNewer;
      return isNewer;
    },
  };
  return version;
}
