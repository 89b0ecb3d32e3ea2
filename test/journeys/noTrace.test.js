import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import {
  openArmadillo,
  REF_CODE,
  SEARCH_BOX,
  WHAT_I_SAW,
} from '../support/steps.js';
import {
  addByCode,
  allOnDevice,
  FOLLOW_UP_KEY,
  reviewerOf,
} from '../support/steps/followUp.js';

const WHERE_OR_WHAT = /armadillo|b5551001|trafficking|teenagers|\.jpg/i;

describeJourney('leaving no trace', () => {
  const scene = freshStart();

  async function write(category) {
    const { app } = scene;
    await openArmadillo(app);
    expect(await allOnDevice(app)).toMatch(/armadillo/i);
    await app.press('Report');
    await app.press(category);
    await app.type('Description', WHAT_I_SAW);
    await app.addPhoto(await makePhoto());
    await app.seeImage('Photo 1');
  }

  async function expectNothingOf(...codes) {
    const { app } = scene;
    const traces = new RegExp(
      [WHERE_OR_WHAT.source, ...codes].join('|').replaceAll('-', ''),
      'i',
    );
    await app.until(async () => !traces.test(await allOnDevice(app)));
    expect(Object.keys(await app.storage()).join()).not.toMatch(
      /cache|complaint|draft/,
    );
  }

  test('once its code is shown nothing is stored, and the code and key lead back', async () => {
    const { app, world } = scene;
    await write('Human trafficking');
    await expectNothingOf();
    await app.press('Submit report');
    const codes = [await app.see(REF_CODE), await app.see(FOLLOW_UP_KEY)];
    await expectNothingOf(...codes);

    await app.press('Back');
    await app.press('Stay');
    await app.press('Done');
    await app.press('Leave and forget');
    await app.press(/^My reports/);
    await app.see('No reports yet');
    expect(await app.texts(WHERE_OR_WHAT)).toEqual([]);

    await addByCode(app, ...codes);
    await app.press('Keep nothing on this phone');
    await app.press('Find the report');
    await app.press('Add details or photos');
    await app.type('What do you want to add?', 'The teenagers are back.');
    await expectNothingOf(...codes);
    await app.press('Back');
    await app.press('Stay');
    await app.press('Send');
    await app.see('You added to this report.');
    await expectNothingOf(...codes);
    const history = await (await reviewerOf(world, codes[0])).history();
    expect(JSON.stringify(history)).toContain('The teenagers are back.');
  });

  test('while it waits, no screen says where or what, and its code waits to be seen', async () => {
    const { app, world } = scene;
    await write('Human trafficking');
    world.network.set('refuse');
    await app.press('Submit report');
    await app.see('Will send when online');
    await app.until(async () => (await app.texts(WHERE_OR_WHAT)).length === 0);
    expect(await app.controlNames('Edit')).toEqual([]);
    await app.press('Back');
    await app.press(/^My reports/);
    await app.see('Private');
    expect(await app.texts(WHERE_OR_WHAT)).toEqual([]);
    expect(await app.texts(/waiting to be sent|unfinished/)).toEqual([]);

    await app.relaunch(() => world.network.set('pass'));
    await app.press(/^My reports/);
    await app.see('Its code shows only once, when you open it');
    await app.press(/^Private/);
    const refCode = await app.see(REF_CODE);
    expect(world.sql('select ref_code from complaints')).toEqual([
      { ref_code: refCode },
    ]);
    await expectNothingOf(refCode);
    await app.press('Back');
    await app.press('Leave and forget');
    await app.see('No reports yet');
  });

  test('a search for a place that is not listed goes too, and the form says so under any category', async () => {
    const { app } = scene;
    await app.press('Search');
    await app.type(SEARCH_BOX, 'zzqqxx');
    await app.press('Report a place that is not listed');
    await app.press('Human trafficking');
    await app.press('Gambling');
    await app.see(/^“Keep nothing on this phone” is on/);
    await app.press('Find it in search instead');
    await app.type(SEARCH_BOX, 'copper armadillo');
    await app.see(/^The Copper Armadillo/);
    await expectNothingOf('zzqqxx');
    await app.press('Exit');
    await app.see('Calendar');
    await expectNothingOf('zzqqxx');
  });

  test('no toast shows over the calendar', async () => {
    const { app, world } = scene;
    await write('Gambling');
    world.network.set('refuse');
    await app.press('Submit report');
    await app.press('Go to My Reports');
    await app.press(/^Remove the report/);
    await app.press('Remove it');
    await app.see('Checking');
    await app.press('Exit');
    await app.see('Calendar');
    world.network.set('pass');
    await app.until(async () => !/complaint/.test(await allOnDevice(app)));
    expect(await app.texts(/stopped/)).toEqual([]);
    expect((await app.announcements()).join()).not.toMatch(/stopped/);
  });

  test('Remove also clears the business and its searches from the cache', async () => {
    const { app } = scene;
    await write('Gambling');
    await app.press('Submit report');
    const refCode = await app.see(REF_CODE);
    await app.press('Go to My Reports');
    await app.press(`Remove ${refCode}`);
    await app.press('Remove it');
    await app.see('No reports yet');
    await app.until(async () => !WHERE_OR_WHAT.test(await allOnDevice(app)));
    expect(await allOnDevice(app)).not.toContain(refCode);
  });
});
