import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The shell has no windows to draw, so it is much the quickest.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const executablePath =
  process.env.CHROMIUM ??
  NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((folder) =>
      path.join(folder, name),
    ),
  ).find((file) => existsSync(file));

/** Why suites that need Chromium are skipped, or false. CI never skips. */
export const skipChromium =
  !executablePath &&
  process.env.CI !== 'true' &&
  'Chromium is not on PATH, and CHROMIUM does not name it';

export function describeInChromium(title, body) {
  if (!skipChromium) return describe(title, body);
  process.stderr.write(`Skipped "${title}": ${skipChromium}.\n`);
  describe.skip(title, body);
}

export function launchChromium() {
  if (!executablePath) throw new Error('Chromium is not installed.');
  return chromium.launch({ executablePath });
}
