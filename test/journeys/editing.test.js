import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import { REF_CODE, WHAT_I_SAW, writeComplaint } from '../support/steps.js';
import { allOnDevice } from '../support/steps/followUp.js';

const TOO_LARGE = 'Too large for the server';

describeJourney('editing an unsent report', () => {
  const scene = freshStart();

  test('the form says what is wrong until it is fixed, and one receipt follows', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    await app.addPhoto(await makePhoto());
    await app.seeImage('Photo 1');
    world.network.set(({ method }) => method === 'POST' && 'tooLarge');
    await app.press('Submit report');
    await app.see(TOO_LARGE);
    await app.press('Edit');
    await app.seeImage('Photo 1');
    await app.see(TOO_LARGE);
    await app.press(app.t('photos.remove', { number: 1 }));
    await app.until(async () => (await app.texts(TOO_LARGE)).length === 0);

    world.network.set('pass');
    await app.press('Submit report');
    await app.see(REF_CODE);
    await app.press('Back');
    await app.see(app.t('home.title'));
    expect(world.sql('select id from complaints')).toHaveLength(1);
  });

  async function queueOne(fault) {
    const { app, world } = scene;
    await writeComplaint(app);
    world.network.set(({ url }) => url === '/complaints' && fault);
    await app.press('Submit report');
    await app.see('Will send when online');
  }

  test('after a lost reply, it says that the report may have gone, and then shows what was filed', async () => {
    const { app, world } = scene;
    await queueOne('dropReply');
    world.network.set('refuse');
    await app.press('Edit');
    await app.see(/^It may already have been filed/);

    world.network.set(({ url }) => url === '/complaints' && 'refuse');
    await app.press('Edit');
    await app.see(/^Your report about Corner Tap was filed anonymously/);
    expect(world.sql('select ref_code from complaints')).toEqual([
      { ref_code: await app.see(REF_CODE) },
    ]);
  });

  test('another draft is not overwritten unasked, and "Keep nothing" then erases all of it', async () => {
    const { app } = scene;
    await queueOne('refuse');
    await app.press('Done');
    await writeComplaint(app, 'Another report, half written');
    await app.press('Back');
    await app.press('My reports');
    await app.press('Edit');
    await app.press('Cancel');
    expect(await allOnDevice(app)).toContain('half written');
    await app.press('Edit');
    await app.press('Delete it and edit');
    expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);
    await app.see(/^This is a draft again/);
    await app.press('Back');
    await app.see('It is not sent until you submit it.');
    await app.press('Continue it');

    await app.press('Keep nothing on this phone');
    await app.press('Back');
    await app.press('Leave and erase');
    await app.see('No reports yet');
    expect(await allOnDevice(app)).not.toMatch(/Corner Tap|teenagers/);
  });

  test('when the server has no room for photos, the report can go without them', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    await app.addPhoto(await makePhoto());
    await app.seeImage('Photo 1');
    world.network.set(({ body }) => body.includes('image/jpeg') && 'noRoom');
    await app.press('Submit report');
    await app.press('Send now, add photos later');
    await app.see(REF_CODE);
    await app.see(/^Your photos are not sent yet/);
  });
});
