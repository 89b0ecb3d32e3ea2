import { describeJourney } from 'journey-driver';
import {
  DEMO_HOLDER_EMAIL,
  DEMO_PERMIT,
  DEMO_REVIEWER_EMAIL,
  OTHER_PERMIT,
} from '../../server/sample/demo.js';
import { signInByMail } from '../../server/test/support/people.js';
import { freshStart } from '../support/freshStart.js';
import {
  askForCode,
  linkPermit,
  signIn,
  signInFromSettings,
} from '../support/steps.js';

const STAFF = 'sam@people.example';

describeJourney('signing in and linking a permit', () => {
  const scene = freshStart();
  const other = (email) =>
    signInByMail(scene.world.server.url, scene.world.mail, email);

  test('acceptance check 7: breach form gating', async () => {
    const { app } = scene;
    await app.press('Breach of Peace');
    await app.see(/5 calendar days[^]*breachofpeace@tabc\.texas\.gov/);
    await signIn(scene, STAFF);
    await app.see('Which permit is yours?');

    await app.relaunch();
    await app.press('Breach of Peace');
    await app.see('Link a permit');
    expect(await app.controlNames('Submit report')).toEqual([]);
  });

  test('acceptance check 8: employee linking', async () => {
    const { app } = scene;
    const holder = await other(DEMO_HOLDER_EMAIL);
    const { authCode } = (await holder.claim(DEMO_PERMIT)).body;
    await app.press('Breach of Peace');
    await signIn(scene, STAFF);

    await linkPermit(app, ' mb 5501 ', 'WRONG1');
    await app.see(/^That code is not right/);
    expect((await holder.linkTo(DEMO_PERMIT)).employees).toEqual([]);

    await app.type('Authorization code', authCode.toLowerCase());
    await app.press('Link this permit');
    await app.see('Location on the premises');
    await app.press('Back');
    await app.press('Settings');
    await app.press('My permits');
    await app.see('Linked');
    expect(await app.texts(authCode)).toEqual([]);
  });

  test('sign-in shows a wrong code as an error, and retries an unreachable server', async () => {
    const { app, world } = scene;
    await app.press('Breach of Peace');
    world.network.set('refuse');
    await app.type('E-mail', ' Sam@People.example ');
    await app.press('Send me a code');
    await app.see(/^Could not reach the server/);
    world.network.set('pass');

    const code = await askForCode(scene, STAFF);
    await app.type('Code', code === '000000' ? '111111' : '000000');
    await app.press('Sign in');
    await app.see(/^That code is wrong/);
    await app.press('Resend code');
    await app.see('A new code is on its way.');
    await app.type('Code', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    await app.press('Sign in');
    await app.type('Permit number', '999');
    await app.press('Find permit');
    await app.see('No permit has that number.');
  });

  test('a holder with no recorded domain waits for the letter, then reaches the form', async () => {
    const { app } = scene;
    await app.press('Breach of Peace');
    await signIn(scene, STAFF);
    await linkPermit(app, OTHER_PERMIT);
    await app.see('Pending');
    await app.see(/Nothing has been filed\./);

    const reviewer = await other(DEMO_REVIEWER_EMAIL);
    const [{ id }] = (await reviewer.get('/admin/permit-links?state=pending'))
      .body.items;
    const letter = await reviewer.post(`/admin/permit-links/${id}/letter`, {});
    await app.type('Code from the letter', letter.body.code.toLowerCase());
    await app.press('Confirm code');
    await app.see('Location on the premises');
  });

  test('slow mail leaves the code field in reach', async () => {
    const { app, world } = scene;
    world.network.set(({ url }) => url === '/auth/code' && 'holdReply');
    await app.press('Breach of Peace');
    const code = await askForCode(scene, STAFF);
    await app.see(/^We are still sending a 6-digit code/);
    await app.type('Code', code);
    await app.press('Sign in');
    await app.see('Which permit is yours?');
  });

  test('a reply for an account that has left never reaches the next', async () => {
    const { app, world } = scene;
    let release;
    world.network.set(({ method, url }) => {
      if (url === '/auth/sign-out') return 'refuse';
      if (url !== '/permit-links' || method !== 'POST') return 'pass';
      return new Promise((resolve) => (release = resolve));
    });
    await signInFromSettings(scene, DEMO_HOLDER_EMAIL);
    await app.press('My permits');
    await app.press('Link a permit');
    await linkPermit(app, DEMO_PERMIT);
    await app.until(() => release);
    await app.press('Back');
    await app.press('Back');
    await app.press(/^Sign out/);
    await app.press(/^Sign in or register/);
    await signIn(scene, STAFF);

    release();
    await app.until(() => world.sent('/permit-links')[0]?.status === 200);
    world.network.set('refuse');
    await app.press('My permits');
    await app.see('Could not update your permits');
    expect(JSON.stringify(await app.storage())).not.toContain(DEMO_PERMIT);
  });
});
