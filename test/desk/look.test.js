import path from 'node:path';
import { DEMO_PERMIT, OTHER_PERMIT } from '../../server/sample/demo.js';
import { accessFaults } from '../support/accessFaults.js';
import { describeInChromium } from '../support/chromium.js';
import { makePhoto } from '../support/photos.js';
import { deskScene } from './deskScene.js';

// The dark mode differs in its colors alone.
const RULES = { dark: ['color-contrast'] };

/** Visits every page and kind of dialog, and calls `stop(name)` at each. */
async function tour({ claim, desk, file, world }, stop) {
  const { answer, find, go, page, press, role, see, signIn, type } = desk;
  await claim('ana@moonrise.example', OTHER_PERMIT);
  const { refCode } = await file({ photos: [await makePhoto()] });
  await page.goto(`${world.network.url}/desk`);
  await see('Sign in to the desk');
  await stop('sign-in');
  await signIn();
  await see('Other reports here');
  await stop('queue');

  await press('Filters');
  await find(refCode);
  await role('checkbox', `Tick ${refCode}`).check();
  await press('Add a note');
  await role('img', 'Photo 1').waitFor();
  await stop('filters');
  await page.keyboard.press('Escape');
  await press('Close', desk.pane);
  await stop('closing');
  await answer('Dismiss');
  await press(/^Assignee/);
  await stop('assigning');
  await answer('Assign to me');
  await press('Export');
  await see('In the file');
  await stop('export');
  await answer('Dismiss');
  await type('Search reports', 'pitchers');
  await see('Added by the reporter');
  await stop('conversation');

  await press('Release copy', desk.pane);
  await type('Released to', 'The county attorney');
  await stop('releasing');
  await answer('Make the copy');
  await stop('release');
  await go('Enter a report');
  await press('Enter report');
  await stop('entry');
  await press('Breach of peace report');
  await stop('breach-entry');

  await go('Businesses');
  await type('Search businesses', DEMO_PERMIT);
  await role('link', /^The Copper Armadillo/).click();
  await see('Night of');
  await stop('business');
  await go('Claims');
  await press('Print 1 waiting letter');
  await stop('letters');
  await answer('Print');
  await stop('printed');
  await answer('Yes, mark as issued');
  await stop('claims');
  await go('Statistics');
  await see('By county');
  await stop('statistics');
  await go('Audit record');
  await role('cell', 'Letter issued').waitFor();
  await stop('audit');
}

/** The texts that a browser's translation would put out of React's reach. */
const textsWithSiblings = (page) =>
  page.evaluate(() =>
    [...globalThis.document.querySelectorAll('#root *, .print-sheet *')]
      .filter(({ childNodes }) => childNodes.length > 1)
      .flatMap(({ childNodes }) => [...childNodes])
      .filter(({ nodeName }) => nodeName === '#text')
      .map(({ data }) => data),
  );

describeInChromium('every page of the desk', () => {
  const scene = deskScene();

  test('meets WCAG 2.1 AA as far as axe can tell, in the light and the dark, and can be translated', async () => {
    const { page } = scene.desk;
    const faults = [];
    await tour(scene, async (name) => {
      faults.push(...(await textsWithSiblings(page)));
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        const found = await accessFaults(page, RULES[colorScheme]);
        faults.push(...found.map((one) => `${name} ${colorScheme} ${one}`));
        if (!process.env.SCREENSHOTS) continue;
        const file = `desk-${name}-${colorScheme}.png`;
        await page.screenshot({
          path: path.join(process.env.SCREENSHOTS, file),
        });
      }
    });
    expect(faults).toEqual([]);
  }, 180_000);
});
