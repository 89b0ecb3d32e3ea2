import {
  fileOf,
  licenseFile,
  licenses,
} from '../../server/test/support/dataFiles.js';
import {
  block,
  road,
  streetZip,
} from '../../server/test/support/streetFiles.js';
import { eventually } from '../support/eventually.js';
import { describeInChromium, launchChromium } from '../support/chromium.js';
import { makeTempFolder, removeFolder } from '../support/folders.js';
import { runCommand, startServer } from '../support/server.js';

const HERE = { latitude: 30.2671, longitude: -97.74 };
const ELM = [
  [-97.741, 30.267],
  [-97.739, 30.267],
];
const ROADS = [
  road('Elm St', [
    [-97.75, 30.267],
    [-97.73, 30.267],
  ]),
  road('Pecan Ave', [
    [-97.7407, 30.26],
    [-97.7407, 30.28],
  ]),
];

describeInChromium('imported streets', () => {
  const env = {};
  let browser;
  let server;
  beforeAll(async () => {
    env.DATA_DIR = makeTempFolder();
    const zips = [
      streetZip('addrfeat', [block('Elm St', 100, '78701', ELM)]),
      streetZip('roads', ROADS),
    ];
    for (const args of [
      ['licenses', licenseFile(licenses(2, () => ({ address: '150 ELM ST' })))],
      ['streets', ...zips.map((zip) => fileOf(zip, 'zip'))],
    ]) {
      expect(await runCommand(['import', ...args], env)).toMatchObject({
        code: 0,
      });
    }
    [browser, server] = await Promise.all([launchChromium(), startServer(env)]);
  });
  afterAll(async () => {
    await Promise.all([browser?.close(), server?.stop()]);
    removeFolder(env.DATA_DIR);
  });

  async function open(path, locale = 'en-US') {
    const page = await browser.newPage({
      geolocation: HERE,
      locale,
      permissions: ['geolocation'],
      viewport: { height: 800, width: 390 },
    });
    await page.goto(server.url + path);
    return page;
  }
  const drawn = (page, text) =>
    page.locator('svg text', { hasText: text }).first().waitFor();

  test('are named on the mini map, and leave nothing on the device', async () => {
    const page = await open('/b/b100001');
    await drawn(page, 'Elm St');
    await drawn(page, 'Pecan Ave');
    await page.getByText('Streets: U.S. Census Bureau').waitFor();

    const cached = await page.evaluate(() =>
      Promise.all(
        performance
          .getEntriesByType('resource')
          .filter(({ name }) => name.includes('/streets/'))
          .map(({ name }) =>
            fetch(name, {
              cache: 'only-if-cached',
              credentials: 'omit',
              mode: 'same-origin',
            }).then(
              ({ ok }) => ok,
              () => false,
            ),
          ),
      ),
    );
    expect(new Set(cached)).toEqual(new Set([false]));
    const stored = await page.context().storageState({ indexedDB: true });
    expect(JSON.stringify(stored)).not.toMatch(/Pecan|streets/);
  });

  test('are on the map, where "You are here" lies under a count, and counties are in Spanish', async () => {
    const page = await open('/', 'es-MX');
    await page.getByRole('button', { name: /^Buscar/ }).click();
    await page.getByText('Cerca de mí').click();
    await page.getByText('Mapa', { exact: true }).click();
    await drawn(page, 'Pecan Ave');

    const here = page.getByRole('img', { name: 'Usted está aquí' });
    const marker = await page
      .getByRole('button', { name: /^2 negocios/ })
      .elementHandle();
    const isUnder = await here.evaluate(
      (dot, count) =>
        Boolean(
          dot.compareDocumentPosition(count) & dot.DOCUMENT_POSITION_FOLLOWING,
        ),
      marker,
    );
    expect(isUnder).toBe(true);

    await eventually(async () => {
      await page.getByRole('button', { name: 'Alejar' }).click();
      return page.locator('svg text', { hasText: 'CONDADO DE' }).count();
    }, "a county's name");
  });
});
