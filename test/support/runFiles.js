// Runs node:test files in one process, which then loads the server once. It asks its
// parent for one file after another, so no process idles while files are left.
import { once } from 'node:events';
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

async function nextFile() {
  process.send('next');
  return (await once(process, 'message'))[0];
}

for (let file; (file = await nextFile());) {
  await import(pathToFileURL(file));
  // Suites run in order, so this one ends after the file's own.
  await new Promise((ended) => describe(file, () => after(() => ended())));
}
process.disconnect();
