import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { launchChromium } from '../../support/chromium.js';
import { makeTempFolder, removeFolder } from '../../support/folders.js';

export const ORIGIN = 'http://localhost';

const CONTEXT = {
  hasTouch: true,
  timezoneId: 'America/Chicago',
  viewport: { height: 700, width: 390 },
};

const build = (folder) =>
  execFileSync(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      path.resolve('test/phones/browser/page'),
      '--config=app/web/vite.config.mjs',
      `--outDir=${folder}`,
    ],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );

/**
 * Gives each test of a suite a new tab on a page that is built as the app is,
 * but holds only the adapters and the map. `call` runs one of them there.
 */
export function adapterPage() {
  let browser;
  let folder;
  const tab = {
    call: (name, ...args) =>
      tab.page.evaluate(
        async ([name, args]) => {
          try {
            return await globalThis.adapters[name](...args);
          } catch (error) {
            return { rejected: error.code ?? error.message };
          }
        },
        [name, args],
      ),
  };

  beforeAll(async () => {
    folder = makeTempFolder();
    build(folder);
    browser = await launchChromium();
  });
  beforeEach(async () => {
    tab.page = await browser.newPage(CONTEXT);
    tab.requested = [];
    await tab.page.route('**', (route) => {
      const url = new URL(route.request().url());
      tab.requested.push(url);
      return route.fulfill({ path: path.join(folder, url.pathname) });
    });
    await tab.page.goto(`${ORIGIN}/index.html`);
  });
  afterEach(async () => {
    await tab.page.unrouteAll({ behavior: 'ignoreErrors' });
    await tab.page.close();
  });
  afterAll(async () => {
    await browser?.close();
    removeFolder(folder);
  });
  return tab;
}
