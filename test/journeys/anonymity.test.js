import { describeJourney } from 'journey-driver';
import { DEMO_HOLDER_EMAIL } from '../../server/sample/demo.js';
import { freshStart } from '../support/freshStart.js';
import {
  cornersOf,
  gpsOf,
  makePhoto,
  metadataOf,
  PHOTO_OWNER,
  UPRIGHT,
} from '../support/photos.js';
import {
  REF_CODE,
  signIn,
  WHAT_I_SAW,
  writeComplaint,
} from '../support/steps.js';

describeJourney('anonymity', () => {
  const scene = freshStart();

  test('acceptance check 4: anonymous complaint', async () => {
    const { app, world } = scene;
    await app.press('Settings');
    await app.press(/^Sign in or register/);
    await signIn(scene, DEMO_HOLDER_EMAIL);
    await app.see('Sign out');
    await app.press('Back');
    const { account, token } = JSON.parse((await app.storage()).session);

    const photo = await makePhoto({ orientation: 6 });
    expect(await gpsOf(photo)).toBeDefined();
    const before = world.network.requests.length;
    await writeComplaint(app);
    await app.addPhoto(photo);
    await app.seeImage('Photo 1');
    await app.press('Submit report');
    const refCode = await app.see(REF_CODE);
    await app.press('Go to My Reports');
    await app.until(() =>
      world.network.requests.some(({ url }) => url.includes(refCode)),
    );
    await app.relaunch();
    await app.press(/^My reports/);
    await app.see(refCode);
    await app.until(() => world.sent('/complaints/threads').length > 0);

    // As sent: nothing from then on carries the account.
    const identity = [token, account.userId, account.email, PHOTO_OWNER];
    for (const { body, headers } of world.network.requests.slice(before)) {
      expect(headers.authorization ?? headers.cookie).toBeUndefined();
      const text = JSON.stringify(headers) + body.toString('latin1');
      identity.forEach((secret) => expect(text).not.toContain(secret));
    }
    const [{ body, headers }] = world.sent('/complaints');
    expect(body.toString('latin1')).not.toContain('reporter');
    expect(
      await gpsOf(body.subarray(body.indexOf('\xff\xd8\xff', 0, 'latin1'))),
    ).toBeUndefined();

    // As stored, and as logged.
    const [row] = world.sql('select * from complaints');
    expect(row).toMatchObject({
      anonymous: 1,
      category: 'minor_served',
      ref_code: refCode,
      reporter_email: null,
      reporter_name: null,
      reporter_phone: null,
    });
    expect(row.occurred_at).toMatch(/:00:00\.000Z$/);
    expect(Object.keys(row)).not.toContain('user_id');
    for (const secret of [...identity, headers['x-device-token']]) {
      expect(JSON.stringify(row) + world.server.log()).not.toContain(secret);
    }
    expect(world.server.log()).not.toContain(refCode);
    expect(world.server.log()).not.toContain(WHAT_I_SAW);
    const [{ jpeg }] = world.sql('select jpeg from photos');
    expect(await metadataOf(jpeg)).toEqual([]);
    expect(await cornersOf(jpeg)).toEqual(UPRIGHT);

    await app.press('Breach of peace');
    await app.until(() =>
      world.network.requests.some(({ url }) =>
        url.startsWith('/breach-reports'),
      ),
    );
    expect(await app.texts(refCode)).toEqual([]);
  });

  test('a named report waits after an anonymous one, says why, and can be sent now', async () => {
    const { app, world } = scene;
    await writeComplaint(app);
    await app.press('Submit report');
    await app.see(REF_CODE);
    await app.press('Done');
    await writeComplaint(app);
    await app.press('Report anonymously');
    await app.type('Your name', 'Rosa Ibarra');
    await app.type('E-mail', 'rosa@people.example');
    await app.see('E-mails about this report will come to this address.');
    await app.press('Submit report');
    await app.see('Waiting, for your privacy');
    expect(world.sent('/complaints')).toHaveLength(1);

    await app.press('Send now');
    await app.see('Report submitted');
  });

  test('a name typed before turning anonymous on is kept nowhere', async () => {
    const { app, world } = scene;
    const isOnDevice = async () =>
      JSON.stringify(await app.storage()).includes('Rosa');
    await writeComplaint(app);
    await app.press('Report anonymously');
    await app.type('Your name', 'Rosa Ibarra');
    await app.until(isOnDevice);
    await app.press('Report anonymously');
    await app.until(async () => !(await isOnDevice()));

    world.network.set('refuse');
    await app.press('Submit report');
    await app.see('Will send when online');
    expect(await isOnDevice()).toBe(false);
    expect(world.sent('/complaints')[0].body.toString()).not.toContain('Rosa');
  });
});
