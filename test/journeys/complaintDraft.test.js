import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import {
  ARMADILLO,
  openArmadillo,
  REF_CODE,
  savedOn,
  SEARCH_BOX,
  WHAT_I_SAW,
  writeComplaint,
} from '../support/steps.js';

const ARMADILLO_STREET = '412 Jackalope St, Austin';

async function pickArmadillo(app, button = 'Find the business') {
  await app.press(button);
  await app.type(SEARCH_BOX, 'MB 5501');
  await app.press(ARMADILLO);
  await app.see('Change');
}

describeJourney('the draft of a violation report', () => {
  const scene = freshStart();

  test('comes back after a kill', async () => {
    const { app } = scene;
    await writeComplaint(app);
    await app.addPhoto(await makePhoto());
    await app.seeImage('Photo 1');
    await app.relaunch();

    await app.press('Continue it');
    expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);
    await app.seeImage('Photo 1');
  });

  test('is kept when all that was entered is the business', async () => {
    const { app } = scene;
    await app.press('Report a Violation');
    await pickArmadillo(app);
    await app.relaunch();

    await app.press('Report a Violation');
    await app.see(ARMADILLO_STREET);
  });

  test('is not left by a form that was only opened', async () => {
    const { app } = scene;
    await openArmadillo(app);
    await app.press('Report');
    await app.press('Change');
    await app.press('Type a place');
    await app.relaunch();
    await app.press('Search');
    await app.type(SEARCH_BOX, 'zzqqxx');
    await app.press('Report a place that is not listed');
    expect(await app.valueOf('Name of the place')).toBe('zzqqxx');
    expect(await app.storage()).not.toHaveProperty('draft:complaint');
  });

  test('never moves to another business without a question', async () => {
    const { app } = scene;
    await app.press('Report a Violation');
    await app.type('Description', WHAT_I_SAW);
    await app.press('Back');
    await openArmadillo(app);
    await app.press('Report');
    await app.see(/^It names no place yet\./);
    await app.press('Finish that one');

    await app.press('Type a place');
    await app.type('Address', '9 Elm St, Waco');
    await app.press('Back');
    await app.press('Report');
    await app.see(/^It is about 9 Elm St, Waco\./);
    await app.press('Start a new one');
    await app.see(ARMADILLO_STREET);
    expect(await app.valueOf('Description')).toBe('');
  });

  test('loses its position, with a word, when its place changes', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    await app.press('Use my location');
    await app.see('Location added');
    await pickArmadillo(app, 'Find it in search instead');
    await app.see('Your location was removed, because the place changed.');

    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(world.sent('/complaints')[0].body).not.toContain('name="lat"');
  });

  test('names the time at a typed place in another zone', async () => {
    await writeComplaint(scene.app);
    await scene.app.type('Address', '4000 N Mesa, El Paso');
    await scene.app.see(/M[SD]T at the business$/);
  });
});

describeJourney('keeping nothing on the phone', () => {
  const scene = freshStart();
  const savedPhotos = (count) =>
    scene.app.until(
      async () => (await savedOn(scene.app)).photos.length === count,
    );

  async function writeAboutTrafficking(app) {
    await openArmadillo(app);
    await app.press('Report');
    await app.type('Description', WHAT_I_SAW);
    await app.addPhoto(await makePhoto());
    await savedPhotos(1);
    await app.press('Human trafficking');
    await app.see(/^“Keep nothing on this phone” is on/);
    await savedPhotos(0);
  }

  test('erases the saved draft and its photos, and still files them', async () => {
    const { app, world } = scene;
    await writeAboutTrafficking(app);
    await app.addPhoto(await makePhoto());
    await app.seeImage('Photo 2');
    const { photos, text } = await savedOn(app);
    expect(photos).toEqual([]);
    expect(text).not.toMatch(/teenagers|trafficking/);

    await app.press('Submit report');
    await app.see(REF_CODE);
    expect(world.sql('select * from photos')).toHaveLength(2);
  });

  test('saves again once it is turned off', async () => {
    const { app } = scene;
    await writeAboutTrafficking(app);
    await app.press('Keep nothing on this phone');
    await savedPhotos(1);
    expect((await savedOn(app)).text).toContain(WHAT_I_SAW);
  });

  test('asks before Back erases the report', async () => {
    const { app } = scene;
    await writeAboutTrafficking(app);
    await app.press('Back');
    await app.press('Stay');
    expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);

    await app.press('Back');
    await app.press('Leave and erase');
    await app.press('Report');
    expect(await app.valueOf('Description')).toBe('');
  });

  test('lets Exit erase it at once, with what was looked up', async () => {
    const { app } = scene;
    await writeAboutTrafficking(app);
    await app.press('Is this safe?');
    await app.see('What it cannot hide');
    await app.press('Exit');
    await app.see('Calendar');
    await app.until(async () => !/armadillo/i.test((await savedOn(app)).text));

    await app.press('Home');
    await app.press('Report a Violation');
    expect(await app.valueOf('Description')).toBe('');
  });
});
