import { describeJourney } from 'journey-driver';
import { freshStart } from '../support/freshStart.js';
import { makePhoto } from '../support/photos.js';
import { REF_CODE, WHAT_I_SAW, writeComplaint } from '../support/steps.js';

describeJourney('a report on a bad connection', () => {
  const scene = freshStart();
  const stored = () => scene.world.sql('select * from complaints');

  async function queueOne(cutNetwork) {
    await writeComplaint(scene.app);
    await cutNetwork();
    await scene.app.press('Submit report');
    await scene.app.see('Will send when online');
  }

  test('acceptance check 5: offline complaint', async () => {
    const { app } = scene;
    await queueOne(() => app.setOnline(false));
    await app.press('Go to My Reports');
    await app.see('No code yet');
    await app.see('Queued');
    expect(stored()).toEqual([]);

    // The drivers wait 30 seconds at most.
    await app.setOnline(true);
    await app.see('Submitted');
    expect(stored()).toMatchObject([{ ref_code: await app.see(REF_CODE) }]);
  });

  test('after a lost reply there is one report and one code', async () => {
    const { app, world } = scene;
    await queueOne(() => world.network.set('dropReply'));
    const [first] = stored();
    await app.relaunch(() => world.network.set('pass'));
    await app.press('My reports');
    await app.see(first.ref_code);
    expect(stored()).toEqual([first]);
  });

  test('a login page is no receipt, and a timer tries again', async () => {
    const { app, world } = scene;
    await queueOne(() => world.network.set('loginPage'));
    world.network.set('pass');
    await app.see('Report submitted');
    expect(stored()).toHaveLength(1);
  });

  test('the queue is sent at launch, photo and all', async () => {
    const { app, world } = scene;
    await queueOne(async () => {
      await app.addPhoto(await makePhoto());
      await app.seeImage('Photo 1');
      await app.setOnline(false);
    });
    await app.press('Done');
    await app.see('1 report waiting to be sent');
    await app.relaunch(() => app.setOnline(true));
    await app.until(() => stored().length === 1);
    expect(world.sql('select * from photos')).toHaveLength(1);
    await app.gone('1 report waiting to be sent');
  });

  test('a report that the server refuses can be fixed and sent again', async () => {
    const { app, world } = scene;
    await app.press('Report a Violation');
    await app.press('Find the business');
    await app.type(/^Search by/, 'copper armadillo');
    await app.press(/^The Copper Armadillo/);
    await app.press('Gambling');
    await app.type('Description', WHAT_I_SAW);
    world.sql('delete from businesses where id = ?', 'b5551001');
    await app.press('Submit report');
    await app.see('The server could not accept it');

    await app.relaunch();
    await app.see('1 report could not be sent');
    await app.press('See why');
    await app.press('Fix and resend');
    expect(await app.valueOf('Description')).toBe(WHAT_I_SAW);
    await app.press('Change');
    await app.press('Type a place');
    await app.type('Name of the place', 'The Copper Armadillo');
    await app.type('Address', 'Jackalope St, Austin');
    await app.press('Submit report');
    await app.see('Report submitted');
    expect(stored()).toHaveLength(1);
  });

  test('a report removed while it uploads is stopped, and the app says so', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    world.network.set(({ url }) => url === '/complaints' && 'stall');
    await app.press('Submit report');
    await app.press('Go to My Reports');
    await app.press('Remove the report about Corner Tap');
    await app.press('Remove it');
    await app.see('The report was stopped. It was not filed.');
    await app.see('No reports yet');
    expect(stored()).toEqual([]);
  });

  test('clearing the cache keeps the queue, and an entry can be removed', async () => {
    const { app } = scene;
    const keys = async () => Object.keys(await app.storage()).join();
    await app.press('Search');
    await app.press('Winery');
    await app.until(async () => (await keys()).includes('cache:'));
    await app.press('Back');
    await queueOne(() => app.setOnline(false));
    await app.press('Done');
    await app.press('Settings');
    await app.press(/^Clear cache/);
    await app.see('Cache cleared.');
    expect(await keys()).not.toContain('cache:');

    await app.press('Back');
    await app.press('My reports');
    await app.press('Remove the report about Corner Tap');
    await app.press('Remove it');
    await app.see('No reports yet');
    await app.until(async () => !(await keys()).includes('complaint'));
  });
});
