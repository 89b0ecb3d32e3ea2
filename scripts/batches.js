import path from 'node:path';

// These walk every screen, or wait for the app's own timers.
const WEIGHTS = { lookInEnglish: 4, lookInSpanish: 4, searchOffline: 2 };

const weightOf = (file) => WEIGHTS[path.basename(file, '.test.js')] ?? 1;
const totalOf = (files) => files.reduce((sum, one) => sum + weightOf(one), 0);

/** Shares test files evenly among `most` lists, or fewer if each then has about `enough`. */
export function inBatches(files, { enough, most }) {
  const length = Math.min(
    most,
    files.length,
    Math.ceil(totalOf(files) / enough),
  );
  const batches = Array.from({ length }, () => []);
  for (const file of files.toSorted((a, b) => weightOf(b) - weightOf(a))) {
    batches.toSorted((a, b) => totalOf(a) - totalOf(b))[0].push(file);
  }
  return batches;
}
