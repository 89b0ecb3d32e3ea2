import { statfsSync } from 'node:fs';

const LOW_BYTES = 200 * 1024 * 1024;

/** A full disk refuses reports while everything that only reads goes on. */
export function diskWarnings({ databaseUrl, dataDir }, low = LOW_BYTES) {
  if (databaseUrl) return [];
  const { bavail, bsize } = statfsSync(dataDir);
  return bavail * bsize < low
    ? ['The disk that holds DATA_DIR is nearly full. Free some room on it.']
    : [];
}
