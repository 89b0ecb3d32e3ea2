import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import { REF_CODE, writeComplaint } from '../support/steps.js';

const TOO_LARGE = 'Too large for the server';

describeJourney('mending an unsent report', () => {
  const scene = freshStart();

  test('the form says what is wrong until it is mended, and one receipt follows', async () => {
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
});
