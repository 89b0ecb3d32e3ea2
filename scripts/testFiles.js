import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The test files under some folders whose path holds one of `subjects`, or all. */
export function testFiles(folders, subjects) {
  const isWanted = (file) =>
    subjects.length === 0 ||
    subjects.some((one) => file.toLowerCase().includes(one.toLowerCase()));
  return folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .map((file) => path.join(folder, file))
        .sort(),
    )
    .filter((file) => file.endsWith('.test.js') && isWanted(file));
}
